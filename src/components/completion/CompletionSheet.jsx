export function CompletionSheet() {
  return null;
}
