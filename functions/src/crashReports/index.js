export function createCrashReportFunctions() {
  return {}
}
