/**
 * @typedef {'granted' | 'undetermined' | 'denied' | 'blocked'} PermissionStatus
 * @typedef {object} LocationAccess
 * @property {PermissionStatus} foreground
 * @property {PermissionStatus} background
 * @property {boolean} isPrecise False when the user allows only an approximate position.
 * @property {boolean} areServicesEnabled
 */

/**
 * Returns what prevents location sharing, or null. Background permission is optional.
 * @param {LocationAccess} access
 * @returns {'servicesOff' | 'denied' | 'blocked' | 'approximate' | null}
 */
export function findAccessProblem({ foreground, isPrecise, areServicesEnabled }) {
  // Services come first: while they are off, iOS reports every app's permission as denied.
  if (!areServicesEnabled) return 'servicesOff';
  if (foreground === 'blocked') return 'blocked';
  if (foreground !== 'granted') return 'denied';
  // An approximate fix is accurate to kilometres, so the ping filter would drop every one.
  return isPrecise ? null : 'approximate';
}
