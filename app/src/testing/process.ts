import { cleanupAsync } from "@testing-library/react-native/pure";
import { connectNativeModules } from "./native-modules";
import { PLAIN_CHROME, phone, system } from "./phone";

// The tests' renderer needs the one React, and Expo's own file system mock holds the disk.
const LASTING_MODULES = ["react", "expo-file-system"];

const timers: ReturnType<typeof setTimeout>[] = [];

export const prepareProcesses = (): void => {
  for (const name of LASTING_MODULES) {
    const lasting = require(name);
    jest.doMock(name, () => lasting);
  }
  for (const name of ["setTimeout", "setInterval"] as const) {
    const start = globalThis[name];
    globalThis[name] = (...args) => timers[timers.push(start(...args)) - 1];
  }
  connectNativeModules();
};

/** Ends the app without warning: none of its timers fires, and none of its requests is answered. */
export const killApp = async (): Promise<void> => {
  system.emit("killed");
  await cleanupAsync();
  system.emit("killed");
  system.removeAllListeners();
  for (const timer of timers.splice(0)) clearTimeout(timer);
};

/** Whatever is required after this starts afresh, with only what the phone has stored. */
export const newProcess = async (link?: string): Promise<void> => {
  await killApp();
  phone.chrome = { ...PLAIN_CHROME };
  jest.resetModules();
  connectNativeModules(link);
};
