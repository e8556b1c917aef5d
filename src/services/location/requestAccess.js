import { findAccessProblem } from '@/domain/location/access';

/**
 * Shows the system prompts that foreground location needs, and resolves to the resulting access.
 * @returns {Promise<import('@/domain/location/access').LocationAccess>}
 */
export async function requestForegroundAccess(location) {
  let access = await location.getAccess();
  if (findAccessProblem(access) === 'servicesOff') {
    await location.requestServices();
    access = await location.getAccess();
  }
  // Asking again lets an Android user change an approximate permission to a precise one.
  if (['denied', 'approximate'].includes(findAccessProblem(access))) {
    await location.requestForegroundPermission();
    access = await location.getAccess();
  }
  return access;
}
