export function createCamera() {
  return {};
}
