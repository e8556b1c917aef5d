export function LocationHost() {
  return null;
}
