export function CrashBoundary({ children }) {
  return children
}
