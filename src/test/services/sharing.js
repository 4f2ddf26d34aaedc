export function createTestSharing() {
  return { shareText: jest.fn() };
}
