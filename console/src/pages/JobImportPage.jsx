export function JobImportPage() {
  return null;
}
