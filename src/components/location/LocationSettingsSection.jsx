export function LocationSettingsSection() {
  return null;
}
