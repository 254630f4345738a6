import { createHash, randomFillSync } from "node:crypto";
import { join } from "node:path";
import { EXPO_MODULES } from "./expo-modules";
import { PhoneRequest, phoneFetch } from "./network";
import { listenToSystem, phone, system } from "./phone";

const connection = (): object => ({
  type: phone.isConnected ? "wifi" : "none",
  isConnected: phone.isConnected,
  ...(process.env.EXPO_OS === "android" && {
    isInternetReachable: phone.isConnected && phone.hasInternet,
  }),
});

const colorScheme = (): string =>
  phone.chrome.scheme === "unspecified" ? phone.systemScheme : phone.chrome.scheme;

const mockPackages = (): void => {
  jest.doMock("@react-native-async-storage/async-storage", () => {
    const { storage } = phone;
    return {
      getItem: async (key: string) => storage.get(key) ?? null,
      setItem: async (key: string, value: string) => void storage.set(key, value),
      removeItem: async (key: string) => void storage.delete(key),
    };
  });
  jest.doMock("expo-constants", () => {
    const config = require(join(__dirname, "../../app.config")).default;
    return {
      ...jest.requireActual("expo-constants"),
      __esModule: true,
      default: {
        executionEnvironment: "bare",
        expoConfig: { ...config, extra: { bugsnag: { apiKey: phone.bugsnagKey } } },
      },
    };
  });
  jest.doMock("expo-crypto", () => ({
    ...jest.requireActual("expo-crypto"),
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm: string, text: string, options?: { encoding: "base64" }) =>
      createHash(algorithm)
        .update(text)
        .digest(options?.encoding ?? "hex"),
  }));
  jest.dontMock("react-native/Libraries/Utilities/useColorScheme");
};

/** Joins a new process's copy of React Native and Expo to the phone. `link` is what opened the app. */
export const connectNativeModules = (link?: string): void => {
  mockPackages();
  jest.doMock("expo-linking", () => ({
    ...jest.requireActual("expo-linking"),
    getLinkingURL: () => link ?? null,
  }));
  Object.assign(globalThis.expo.modules, EXPO_MODULES);
  // jest-expo prefers the empty mock that this package ships.
  const barMock = join(
    require.resolve("expo-navigation-bar/package.json"),
    "../mocks/ExpoNavigationBar",
  );
  Object.assign(jest.requireActual(barMock), EXPO_MODULES.ExpoNavigationBar);

  const { AccessibilityInfo, AppState, DeviceEventEmitter, Linking, NativeModules } =
    require("react-native");
  const emitter = { addListener: () => {}, removeListeners: () => {} };
  Object.assign(AccessibilityInfo, {
    announceForAccessibility: (text: string) => phone.announce(text),
  });
  Object.assign(AppState, { currentState: "active", addEventListener: listenToSystem });
  Object.assign(Linking, {
    addEventListener: listenToSystem,
    getInitialURL: async () => link ?? null,
    openSettings: async () => phone.openSettings(),
  });
  Object.assign(NativeModules, {
    ActionSheetManager: {
      showShareActionSheetWithOptions: (content: object, _fail: unknown, done: () => void) =>
        done(phone.share(content)),
    },
    ShareModule: { share: async (content: object) => phone.share(content) },
    Appearance: {
      ...emitter,
      getColorScheme: colorScheme,
      setColorScheme: (scheme: string) =>
        setTimeout(() => system.emit("appearance", Object.assign(phone.chrome, { scheme }))),
    },
  });
  Object.assign(NativeModules.StatusBarManager, {
    setStyle: (statusBar: string) => Object.assign(phone.chrome, { statusBar }),
  });
  Object.defineProperty(NativeModules, "RNCNetInfo", {
    configurable: true,
    value: { ...emitter, configure: () => {}, getCurrentState: async () => connection() },
  });
  system.on("network", () =>
    DeviceEventEmitter.emit("netInfo.networkStatusDidChange", connection()),
  );
  system.on("appearance", () =>
    DeviceEventEmitter.emit("appearanceChanged", { colorScheme: colorScheme() }),
  );

  // Expo installs its own `fetch` as it loads.
  const expo = jest.requireActual("expo");
  jest.doMock("expo", () => ({
    ...expo,
    __esModule: true,
    isRunningInExpoGo: () => phone.isExpoGo,
  }));
  Object.assign(globalThis, { fetch: phoneFetch, XMLHttpRequest: PhoneRequest });
};
