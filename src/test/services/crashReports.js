export function createTestCrashReports() {
  return { setIdentity: jest.fn(), reportError: jest.fn() };
}
