export function createLocationSharing() {
  return {};
}
