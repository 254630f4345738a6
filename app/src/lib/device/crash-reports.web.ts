/** Bugsnag's Expo package doesn't run on the web. */
export const startCrashReports = (): void => {};
