import type { PushEvent, PushGateway, PushPrefs } from "@/lib/push/push-gateway";

const TEST_EVENTS: [keyof PushPrefs, PushEvent][] = [
  ["pushFollow", { type: "follow", message: "Test notification: someone followed you" }],
  ["pushLike", { type: "like", message: "Test notification: someone liked your shot" }],
];

const listeners = new Set<(event: PushEvent) => void>();
let recorded: PushPrefs | undefined;

const allows = (prefs: PushPrefs | undefined, kind: keyof PushPrefs): boolean =>
  Boolean(prefs?.pushEnabled && prefs[kind]);

/** Records preferences, and emits a test event for each kind that is switched on. */
export const pushGateway: PushGateway = {
  register: () => Promise.resolve(),
  setPrefs: async (prefs) => {
    for (const [kind, event] of TEST_EVENTS) {
      if (!allows(prefs, kind) || allows(recorded, kind)) continue;
      for (const listener of listeners) listener(event);
    }
    recorded = prefs;
  },
  onReceive: (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
