import { EventEmitter } from "node:events";
import { setImmediate as endOfTurn } from "node:timers/promises";
import { currentTransaction, onceCommitted } from "./transactions";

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

  const notify = async (messages: string[]): Promise<void> => {
    await query("SELECT pg_notify($1, unnest($2::text[]))", [CHANNEL, messages]);
  };
  // Signals from one turn of the event loop share a round trip.
  const waiting: string[] = [];
  let sending = Promise.resolve();
  const notifySoon = (message: string): Promise<void> => {
    if (waiting.push(message) === 1) sending = endOfTurn().then(() => notify(waiting.splice(0)));
    return sending;
  };

  return {
    signal: async (topic, id) => {
      onceCommitted(() => emitter.emit(topic, id));
      const message = `${self} ${topic} ${id}`;
      if (listener) await (currentTransaction() ? notify([message]) : notifySoon(message));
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
