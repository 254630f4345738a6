import { LRUCache } from "lru-cache";
import type { Viewer } from "#server/http/route";
import type { Signals } from "./signals";

/** Everyone is promised a change within two seconds. */
export const SHARED_FOR_MS = 1500;

/** Gives what `load` gave a moment ago under this key. `load` must not depend on the viewer. */
export type SharedReads<Value> = (
  key: string,
  viewer: Viewer | undefined,
  load: () => Promise<Value>,
) => Promise<Value>;

/** A read is never shared with a viewer who has changed something since, nor past a takedown. */
export const createSharedReads = <Value>(signals: Signals, max: number): SharedReads<Value> => {
  const reads = new LRUCache<string, { startedAt: number; value: Promise<Value> }>({ max });
  signals.onSignal("hidden", () => reads.clear());

  return (key, viewer, load) => {
    const now = performance.now();
    const staleUntil = Math.max(now - SHARED_FOR_MS, viewer?.changedAt ?? 0);
    const read = reads.get(key);
    if (read && read.startedAt > staleUntil) return read.value;

    const value = load();
    reads.set(key, { startedAt: now, value });
    value.catch(() => reads.delete(key));
    return value;
  };
};
