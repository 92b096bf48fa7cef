export default async function tearDownBackend() {
  await globalThis.widepathBackend.stop()
}
