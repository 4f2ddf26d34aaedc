export function createTestPush() {
  return {};
}
