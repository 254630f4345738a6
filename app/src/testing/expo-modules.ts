import { manipulate } from "./disk";
import { leaveApp, openLink, phone, returnToApp } from "./phone";

const isAndroid = process.env.EXPO_OS === "android";

const permission = (granted: boolean): object => ({
  granted,
  status: granted ? "granted" : "denied",
});

const pick = async (options: object): Promise<object> => {
  const asset = await phone.picker(options);
  return { canceled: !asset, assets: asset ? [asset] : null };
};

const readSecret = (key: string): string | null => {
  if (phone.isKeystoreBroken) throw new Error(`Could not decrypt the value for key '${key}'`);
  return phone.keychain.get(key) ?? null;
};

/** The native side of Expo's modules, by their native names. Their JavaScript runs as it is. */
export const EXPO_MODULES = {
  ExpoApplication: { applicationId: "app.tackwall" },
  ExpoHaptics: { impactAsync: async (style: string) => phone.haptic(style) },
  ExpoImageManipulator: { manipulate },
  ExpoIntentLauncher: {
    startActivity: async (...intent: unknown[]) => phone.startActivity(...intent),
  },
  ExponentImagePicker: {
    requestCameraPermissionsAsync: async () => permission(phone.permissions.camera),
    requestMediaLibraryPermissionsAsync: async () => permission(phone.permissions.library),
    launchCameraAsync: pick,
    launchImageLibraryAsync: pick,
  },
  ExpoNavigationBar: {
    setStyle: async (navigationBar: string) => Object.assign(phone.chrome, { navigationBar }),
    setHidden: async () => {},
  },
  ExpoSecureStore: {
    getValueWithKeySync: readSecret,
    getValueWithKeyAsync: async (key: string) => readSecret(key),
    setValueWithKeySync: (value: string, key: string) => void phone.keychain.set(key, value),
    setValueWithKeyAsync: async (value: string, key: string) => void phone.keychain.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => void phone.keychain.delete(key),
  },
  ExpoSystemUI: {
    setBackgroundColorAsync: async (argb: number) => {
      phone.chrome.background = `#${(argb >>> 0).toString(16).slice(2)}`;
    },
  },
  // Android has no sign-in session: its browser tab ends in a link that the whole app hears.
  ExpoWebBrowser: isAndroid
    ? {
        openBrowserAsync: async (page: string) => {
          leaveApp();
          void phone
            .browse(page)
            .then((url) => url && openLink(url))
            .then(() => setTimeout(returnToApp));
          return { type: "opened" };
        },
      }
    : {
        openAuthSessionAsync: async (page: string) => {
          const url = await phone.browse(page);
          return url ? { type: "success", url } : { type: "cancel" };
        },
      },
};
