export function createFakePrinting() {
  return {}
}
