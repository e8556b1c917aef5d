export function DocumentsRow() {
  return null;
}
