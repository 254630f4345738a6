import { EventEmitter } from "node:events";
import type { ImagePickerAsset } from "expo-image-picker";

export type Sent = { line: string; headers: Record<string, string>; body?: string | Uint8Array };

/** What becomes of a request: a status answered in the server's place, or a kind of loss. */
export type Mishap = number | "unreachable" | "reply lost" | "hangs" | "reply hangs";

/** The system's look around an app that has asked for nothing yet. */
export const PLAIN_CHROME = {
  scheme: "unspecified",
  background: "",
  statusBar: "",
  navigationBar: "",
};

const newPhone = () => ({
  storage: new Map<string, string>(),
  keychain: new Map<string, string>(),
  isKeystoreBroken: false,
  isExpoGo: false,
  bugsnagKey: undefined as string | undefined,

  isConnected: true,
  /** Android's own verdict on the connection. */
  hasInternet: true,
  requests: [] as Sent[],
  /** Gets a request's first line, such as "PUT /api/shots/1/like". */
  mishap: (_line: string): Mishap | false | undefined => undefined,

  permissions: { camera: true, library: true },
  picker: jest.fn<Promise<Partial<ImagePickerAsset> | undefined>, [object]>(),
  compressVideo: jest.fn<Promise<string>, [string]>(),
  /** Visits a page, and gives the link that it ends on unless it is closed first. */
  browse: jest.fn<Promise<string | undefined>, [string]>(),
  players: [] as { playing: boolean; muted: boolean; audioMixingMode: string }[],

  systemScheme: "light",
  chrome: { ...PLAIN_CHROME },
  haptic: jest.fn(),
  announce: jest.fn(),
  share: jest.fn(),
  openSettings: jest.fn(),
  startActivity: jest.fn(),
});

/** Everything outside the app's process. It outlasts the app being killed, and is new for each test. */
export const phone = newPhone();

export const resetPhone = (): void => void Object.assign(phone, newPhone());

/** What the system tells the running app. */
export const system = new EventEmitter().setMaxListeners(0);

export const listenToSystem = (
  event: string,
  listener: (value: never) => void,
): { remove: () => void } => {
  system.on(event, listener);
  return { remove: () => void system.off(event, listener) };
};

export const leaveApp = (): void => {
  for (const player of phone.players) player.playing = false;
  system.emit("change", "background");
};

export const returnToApp = (): void => void system.emit("change", "active");

export const openLink = (url: string): void => void system.emit("url", { url });

export const changeNetwork = (changes: { isConnected?: boolean; hasInternet?: boolean }): void => {
  Object.assign(phone, changes);
  system.emit("network");
};

export const requestsTo = (line: RegExp): Sent[] =>
  phone.requests.filter((request) => line.test(request.line));
