import { create } from "zustand";
import { onAccountLeft } from "@/lib/auth/session";
import { t } from "@/lib/i18n/translate";
import { showToast } from "@/lib/toast";
import { queryClient } from "./query-client";

/** A like, follow or save: something that a member switches on and off. */
export type Toggle = {
  key: string;
  send: (isOn: boolean) => Promise<unknown>;
  /** Brings the cache in line with what the server now holds. */
  record: (isOn: boolean) => unknown;
};

/** What the member wants, laid over server data until the cache agrees. So every list shows it at once. */
export const useWishes = create<Record<string, boolean | undefined>>(() => ({}));

onAccountLeft(() => useWishes.setState({}, true));

export const useWish = (key: string, saved: boolean): boolean =>
  useWishes((wishes) => wishes[key]) ?? saved;

/** A count that was read along with `wasOn`, as it stands with `isOn`. */
export const recount = (
  count: number | undefined,
  wasOn: boolean | undefined,
  isOn: boolean,
): number => Math.max(0, (count ?? 0) + Number(isOn) - Number(wasOn ?? false));

// A read that began before the change would bring the old state back. A newer wish needn't wait for it.
const settledOrChanged = (key: string, saved: boolean): Promise<void> =>
  new Promise((resolve) => {
    const check = (): void => {
      if (queryClient.isFetching() > 0 && useWishes.getState()[key] === saved) return;
      for (const stop of subscriptions) stop();
      resolve();
    };
    const subscriptions = [
      queryClient.getQueryCache().subscribe(check),
      useWishes.subscribe(check),
    ];
    check();
  });

/** Keeps one request in flight for each toggle, and ends on the latest wish. */
export const wish = async ({ key, send, record }: Toggle, isOn: boolean): Promise<void> => {
  const latest = (): boolean | undefined => useWishes.getState()[key];
  const isUnderWay = latest() !== undefined;
  useWishes.setState({ [key]: isOn });
  if (isUnderWay) return;

  try {
    let saved: boolean | undefined;
    for (let wanted = latest(); wanted !== undefined && wanted !== saved; wanted = latest()) {
      await send(wanted);
      saved = wanted;
      await settledOrChanged(key, saved);
      if (latest() !== undefined) await record(saved);
    }
  } catch {
    showToast(t("common.saveFailed"));
  } finally {
    useWishes.setState(({ [key]: _, ...others }) => others, true);
  }
};
