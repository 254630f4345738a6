/** A browser asks no permission to pick a file, so there are no settings to open. */
export const openAppSettings = (): Promise<unknown> => Promise.resolve();
