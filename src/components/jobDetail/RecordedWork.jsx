export function RecordedWork() {
  return null;
}
