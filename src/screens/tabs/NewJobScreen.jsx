export function NewJobScreen() {
  return null;
}
