export default function DevMenu({ children }) {
  return children;
}
