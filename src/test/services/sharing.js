export function createTestSharing() {
  return { shareText: jest.fn(), shareDownload: jest.fn() };
}
