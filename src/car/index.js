export function startCar() {
  return null
}
