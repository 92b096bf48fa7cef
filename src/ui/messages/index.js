export function IncomingMessageBanner() {
  return null
}
