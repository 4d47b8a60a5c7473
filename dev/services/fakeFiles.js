export function createFakeFiles() {
  return {}
}
