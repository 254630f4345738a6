import { useState } from "react";
import { phone } from "./phone";

const WINDOW = { x: 0, y: 0, width: 390, height: 844 };

/** Expo Router loads these for native toolbars and tabs, which the app doesn't use. They are slow to load. */
const UNUSED = ["@expo/ui/jetpack-compose", "expo-symbols"];

const newPlayer = (): (typeof phone.players)[number] => {
  const player = {
    playing: false,
    muted: false,
    audioMixingMode: process.env.EXPO_OS === "ios" ? "doNotMix" : "auto",
    play: () => Object.assign(player, { playing: true }),
    pause: () => Object.assign(player, { playing: false }),
  };
  phone.players.push(player);
  return player;
};

const newSharedValue = (value: unknown): object => {
  const shared = {
    value,
    get: () => shared.value,
    set: (next: unknown) => Object.assign(shared, { value: next }),
  };
  return shared;
};

/** Libraries that only draw, animate or measure. Jest has no screen for them. */
export const mockNativeViews = (): void => {
  const paths = [require.resolve("expo-router")];
  for (const name of UNUSED) jest.doMock(require.resolve(name, { paths }), () => ({}));
  jest.doMock("expo-image", () => ({ Image: "Image" }));
  jest.doMock("expo-video", () => ({
    VideoView: "VideoView",
    useVideoPlayer: () => useState(newPlayer)[0],
  }));
  jest.doMock("react-native-svg", () => ({
    __esModule: true,
    default: "Svg",
    ...Object.fromEntries(
      ["Svg", "Circle", "Line", "Path", "Polygon", "Polyline", "Rect"].map((name) => [name, name]),
    ),
  }));
  jest.doMock("react-native-worklets", () => ({
    scheduleOnRN: (run: (...args: unknown[]) => void, ...args: unknown[]) => run(...args),
  }));
  jest.doMock("react-native-reanimated", () => ({
    __esModule: true,
    default: { View: "View", createAnimatedComponent: (component: unknown) => component },
    useAnimatedStyle: (styleNow: () => object) => styleNow(),
    useEvent: () => undefined,
    useReducedMotion: () => false,
    useSharedValue: (value: unknown) => useState(() => newSharedValue(value))[0],
    withTiming: (end: unknown) => end,
  }));
  jest.doMock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default,
  );
  // FlashList's own Jest set-up does this too, but names an export that it no longer has.
  const measuring = "@shopify/flash-list/dist/recyclerview/utils/measureLayout";
  jest.doMock(measuring, () => ({
    ...jest.requireActual(measuring),
    measureParentSize: () => WINDOW,
    measureFirstChildLayout: () => WINDOW,
    measureItemLayout: () => ({ ...WINDOW, width: 180, height: 180 }),
  }));
  require("react-native-gesture-handler/jestSetup");
};
