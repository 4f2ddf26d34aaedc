export function createSocket() {
  return {};
}
