export function createDeviceError(code, message) {
  return Object.assign(new Error(message), { code })
}
