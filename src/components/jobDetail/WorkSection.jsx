export function WorkSection({ children }) {
  return children;
}
