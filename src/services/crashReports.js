export function createCrashReports() {
  return {};
}
