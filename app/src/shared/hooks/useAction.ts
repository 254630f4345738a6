import { useRef, useState } from "react";
import { messageOf } from "@/lib/api/api-error";
import { confirmOnline } from "@/lib/device/network";

export type Action<Args extends unknown[]> = {
  run: (...args: Args) => Promise<void>;
  isBusy: boolean;
  error: unknown;
  /** The last failure, in words for a person. */
  problem: string | undefined;
};

/** Runs something slow for a button: one at a time, keeping its failure to show. */
export const useAction = <Args extends unknown[]>(
  perform: (...args: Args) => unknown,
): Action<Args> => {
  const [{ isBusy, error }, setState] = useState<{ isBusy: boolean; error?: unknown }>({
    isBusy: false,
  });
  const isRunning = useRef(false);

  const run = async (...args: Args): Promise<void> => {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true });
    try {
      await perform(...args);
      setState({ isBusy: false });
    } catch (failure) {
      setState({ isBusy: false, error: failure });
    }
    isRunning.current = false;
  };

  return { run, isBusy, error, problem: error === undefined ? undefined : messageOf(error) };
};

/** An action that changes something on the server, and so is refused while offline. */
export const useWrite = <Args extends unknown[]>(
  perform: (...args: Args) => unknown,
): Action<Args> => useAction((...args: Args) => confirmOnline() && perform(...args));
