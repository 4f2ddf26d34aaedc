export function createTestSocket() {
  return {};
}
