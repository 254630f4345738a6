/** Bugsnag's Expo package doesn't run on the web. */
export const startCrashReports = (): void => {};

export const reportCrash = (error: Error): void => window.reportError(error);
