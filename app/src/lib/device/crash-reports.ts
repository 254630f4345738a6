import Bugsnag from "@bugsnag/expo";
import Constants from "expo-constants";

export const startCrashReports = (): void => {
  const apiKey: unknown = Constants.expoConfig?.extra?.bugsnag?.apiKey;
  if (typeof apiKey !== "string" || apiKey === "" || Bugsnag.isStarted()) return;
  try {
    Bugsnag.start({
      apiKey,
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      onError: (event) => event.unhandled,
    });
  } catch {
    // It reads its device id from the secure store, which a locked or faulty keystore refuses.
  }
};

/** An error that took the whole screen down counts as unhandled, though a boundary caught it. */
export const reportCrash = (error: Error): void => {
  if (!Bugsnag.isStarted()) return;
  Bugsnag.notify(error, (event) => {
    event.unhandled = true;
  });
};
