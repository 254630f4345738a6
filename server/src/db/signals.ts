import { EventEmitter } from "node:events";
import { currentTransaction } from "./transactions";

export const CHANNEL = "tackwall";

/**
 * - `member`: this account changed something.
 * - `hidden`: this account or shot was deleted, suspended, restored or taken down.
 * - `job`: this queue has new work.
 */
export type Topic = "member" | "hidden" | "job";

export type Signals = {
  /** Tells every process, this one included. Inside a transaction, once that commits. */
  signal: (topic: Topic, id: string) => Promise<void>;
  onSignal: (topic: Topic, handle: (id: string) => void) => void;
  /** Resolves at the next such signal, or when the time is up. */
  nextSignal: (topic: Topic, id: string, timeoutMs: number) => Promise<unknown>;
  /** The `performance.now()` since which no signal was missed: now, while none can be heard. */
  hearingSince: () => number;
  /** Resolves once every signal that was sent before the call has been handled here. */
  catchUp: () => Promise<unknown>;
};

export type Listen = (
  onMessage: (message: string) => void,
) => Pick<Signals, "hearingSince" | "catchUp"> & { stop: () => Promise<void> };

export const createSignals = (
  query: (sql: string, values: unknown[]) => Promise<unknown>,
  listen?: Listen,
): Signals & { stopListening: () => Promise<void> } => {
  const self = crypto.randomUUID();
  const emitter = new EventEmitter().setMaxListeners(0);
  const listener = listen?.((message) => {
    const [sender, topic = "", id] = message.split(" ");
    if (sender !== self) emitter.emit(topic, id);
  });

  return {
    signal: async (topic, id) => {
      const transaction = currentTransaction();
      if (transaction) transaction.afterCommit(() => void emitter.emit(topic, id));
      else emitter.emit(topic, id);
      if (listener) await query("SELECT pg_notify($1, $2)", [CHANNEL, `${self} ${topic} ${id}`]);
    },
    onSignal: (topic, handle) => void emitter.on(topic, handle),
    nextSignal: (topic, id, timeoutMs) =>
      new Promise((resolve) => {
        const hear = (heardId: string): void => {
          if (heardId !== id) return;
          clearTimeout(timer);
          resolve(emitter.off(topic, hear));
        };
        const timer = setTimeout(hear, timeoutMs, id).unref();
        emitter.on(topic, hear);
      }),
    hearingSince: () => listener?.hearingSince() ?? 0,
    catchUp: () => listener?.catchUp() ?? Promise.resolve(),
    stopListening: async () => listener?.stop(),
  };
};
