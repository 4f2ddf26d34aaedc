export function createPush() {
  return {};
}
