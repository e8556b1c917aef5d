/**
 * Converts an Expo permission response. `blocked` means that only the system settings can grant the permission.
 * @returns {'granted' | 'undetermined' | 'denied' | 'blocked'}
 */
export function toPermissionStatus({ status, canAskAgain }) {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
