export function PendingPhotoRecovery() {
  return null;
}
