/** Compares two template objects by value, ignoring their callbacks. */
export function hasSameContent(first, second) {
  return JSON.stringify(first) === JSON.stringify(second)
}
