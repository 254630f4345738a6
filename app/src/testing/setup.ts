import { format } from "node:util";
import { configure } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { emptyFolder } from "./disk";
import { mockNativeViews } from "./native-views";
import { uploadFromDisk } from "./network";
import { resetPhone } from "./phone";
import { killApp, prepareProcesses } from "./process";

/** What Node has and a phone's Hermes can't be relied on for. */
const NOT_IN_HERMES: [object, string[]][] = [
  [globalThis, ["crypto"]],
  [
    Intl,
    ["DisplayNames", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter"],
  ],
  [Array, ["fromAsync"]],
  [Array.prototype, ["toSorted"]],
  [String.prototype, ["isWellFormed", "toWellFormed"]],
];
for (const [owner, names] of NOT_IN_HERMES) {
  for (const name of names) Object.defineProperty(owner, name, { value: undefined });
}

// Babel writes this into the code that it compiles. Expo Router's is left as it is.
Object.assign(process.env, { EXPO_OS: process.env.EXPO_OS, EXPO_ROUTER_IMPORT_MODE: "sync" });
Object.assign(File.prototype, { upload: uploadFromDisk });
// React Native has this, and its Jest preset doesn't.
Object.assign(globalThis, { requestIdleCallback: (task: () => void) => setTimeout(task) });
configure({ asyncUtilTimeout: 60_000 });
mockNativeViews();
prepareProcesses();

const complaints: string[] = [];
for (const level of ["warn", "error"] as const) {
  console[level] = (...words) => void complaints.push(format(...words));
}

beforeEach(() => {
  // Replies come from a real server at their own pace, so updates can't be wrapped in `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(async () => {
  jest.useRealTimers();
  await killApp();
  resetPhone();
  [Paths.cache, Paths.document].forEach(emptyFolder);
  expect(complaints.splice(0)).toEqual([]);
});
