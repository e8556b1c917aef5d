export function ShiftToggle() {
  return null;
}
