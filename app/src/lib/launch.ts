import { reloadActivity } from "@/lib/api/activity";
import { loadTransport } from "@/lib/api/api";
import { cachePageData } from "@/lib/api/cache/page-data";
import { restoreCache } from "@/lib/api/cache/stored-cache";
import { forgetCode } from "@/lib/auth/awaited-code";
import { currentAccount, onAccountLeft, useExpiry, useSession } from "@/lib/auth/session";
import { startCrashReports } from "@/lib/device/crash-reports";
import { watchNetwork } from "@/lib/device/network";
import { enquiryDrafts } from "@/lib/drafts/enquiry-draft";
import { watchBrowserBack } from "@/lib/navigation/browser-exit";
import { readPageData } from "@/lib/navigation/first-paint";
import { pushGateway } from "@/lib/push/installed-gateway";
import { loadDeviceStores } from "@/lib/storage/load-stores";
import { useSettings } from "@/lib/storage/settings";
import { showToast } from "@/lib/toast";
import { loadFonts } from "@/theme/fonts";

const forgetTypedText = (): void => {
  // Someone who only let their session lapse is still the one who typed it.
  if (useExpiry.getState().isExpired && !currentAccount()) return;
  enquiryDrafts.setState({}, true);
  useSettings.setState({ recentQueries: [] });
};

/** Starts the app's services, and settles when the first screen can be drawn in its final look. */
export const launch = async (): Promise<void> => {
  // First, because configuring NetInfo drops the listener that Bugsnag adds.
  watchNetwork();
  startCrashReports();
  // After a failure here, the first request tries again.
  loadTransport().catch(() => {});
  watchBrowserBack();
  onAccountLeft(forgetTypedText);
  useSession.subscribe(({ account }) => account && forgetCode());
  pushGateway?.onReceive(({ message }) => {
    showToast(message);
    void reloadActivity();
  });
  // The app still works with a system font, or without what the device had stored.
  await Promise.allSettled([loadFonts(), loadDeviceStores().then(restoreCache)]);
  cachePageData(readPageData());
};
