import NetInfo from "@react-native-community/netinfo";
import { create } from "zustand";
import { t } from "@/lib/i18n/translate";
import { API_URL } from "@/lib/site";
import { showToast } from "@/lib/toast";
import { useForeground } from "./foreground";

/** Offline means that our server can't be reached, whatever the cause. */
export const useNetwork = create<{ isOffline: boolean }>(() => ({ isOffline: false }));

export const watchNetwork = (): void => {
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityMethod: "GET",
    // Only the server's own answer ends an outage: on Android, NetInfo's listeners also hear the
    // system's verdict on the internet, which is wrong about a server that is down or on the LAN.
    reachabilityTest: async ({ ok }) => {
      useNetwork.setState({ isOffline: !ok });
      return ok;
    },
    reachabilityShortTimeout: 2000,
    reachabilityRequestTimeout: 10_000,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false || isInternetReachable === false)
      useNetwork.setState({ isOffline: true });
  });
  // iOS reports no change of network to an app in the background.
  useForeground.subscribe(({ isForeground }) => isForeground && recheckNetwork());
};

export const recheckNetwork = (): void => void NetInfo.refresh();

/** Whether a change can be sent now. Explains itself when it can't. */
export const confirmOnline = (): boolean => {
  const { isOffline } = useNetwork.getState();
  if (isOffline) showToast(t("common.offlineWrite"));
  return !isOffline;
};
