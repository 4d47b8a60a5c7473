export function createFakeLocation() {
  return {}
}
