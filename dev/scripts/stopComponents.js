/** Stops and removes each of `components`, the last one first. */
export async function stopComponents(components) {
  while (components.length > 0) await components.pop().stop()
}
