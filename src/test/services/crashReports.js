export function createTestCrashReports() {
  return {};
}
