import Bugsnag from "@bugsnag/expo";
import Constants from "expo-constants";

export const startCrashReports = (): void => {
  const apiKey: unknown = Constants.expoConfig?.extra?.bugsnag?.apiKey;
  if (typeof apiKey !== "string" || apiKey === "" || Bugsnag.isStarted()) return;
  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    onError: (event) => event.unhandled,
  });
};
