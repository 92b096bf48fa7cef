export default async function tearDownBrowser() {
  await Promise.all(globalThis.acceptanceComponents.map(component => component.stop()))
}
