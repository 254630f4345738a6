import NetInfo from "@react-native-community/netinfo";
import { create } from "zustand";
import { t } from "@/lib/i18n/translate";
import { API_URL } from "@/lib/site";
import { showToast } from "@/lib/toast";

/** Offline means that our server can't be reached, whatever the cause. */
export const useNetwork = create<{ isOffline: boolean }>(() => ({ isOffline: false }));

export const watchNetwork = (): void => {
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: async (response) => response.ok,
    reachabilityShortTimeout: 2000,
    reachabilityRequestTimeout: 10_000,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) useNetwork.setState({ isOffline: true });
    else if (typeof isInternetReachable === "boolean")
      useNetwork.setState({ isOffline: !isInternetReachable });
  });
};

export const recheckNetwork = (): void => void NetInfo.refresh();

/** Whether a change can be sent now. Explains itself when it can't. */
export const confirmOnline = (): boolean => {
  const { isOffline } = useNetwork.getState();
  if (isOffline) showToast(t("common.offlineWrite"));
  return !isOffline;
};
