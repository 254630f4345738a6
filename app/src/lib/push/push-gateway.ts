export type PushPrefs = { pushEnabled: boolean; pushLike: boolean; pushFollow: boolean };

export type PushEvent = { type: "like" | "follow"; message: string };

export type PushGateway = {
  /** Asks for permission and signs this device up. Rejects when that is refused. */
  register: () => Promise<void>;
  setPrefs: (prefs: PushPrefs) => Promise<void>;
  /** Returns the function that stops listening. */
  onReceive: (listener: (event: PushEvent) => void) => () => void;
};
