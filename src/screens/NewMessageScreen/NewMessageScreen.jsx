export function NewMessageScreen() {
  return null
}
