import { useIsFocused, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";

const HISTORY_WAIT_MS = 300;

const holders: { pathname: string; onBack: () => void }[] = [];

/** Must start before the router, which acts on Back without asking any screen. */
export const watchBrowserBack = (): void =>
  window.addEventListener("popstate", (event) => {
    const holder = holders.at(-1);
    if (!holder) return;
    event.stopImmediatePropagation();
    if (window.location.pathname === holder.pathname) holder.onBack();
    else window.history.forward();
  });

/** While held, the browser's Back is undone and reported instead. */
export const useBrowserBack = (isHeld: boolean, onBack: () => void): void => {
  const isActive = useIsFocused() && isHeld;
  const { pathname } = new URL(usePathname(), window.location.origin);
  const report = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive) return;
    const holder = { pathname, onBack: () => report() };
    holders.push(holder);
    return () => void holders.splice(holders.indexOf(holder), 1);
  }, [isActive, pathname]);
};

export const useUnloadWarning = (isHeld: boolean): void =>
  useEffect(() => {
    if (!isHeld) return;
    const askFirst = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener("beforeunload", askFirst);
    return () => window.removeEventListener("beforeunload", askFirst);
  }, [isHeld]);

/** The browser's history follows a moment after the app. A screen opened meanwhile would overwrite an entry. */
export const afterGoingBack = (next: () => void): void =>
  void new Promise((resolve) => {
    window.addEventListener("popstate", () => setTimeout(resolve), { once: true });
    setTimeout(resolve, HISTORY_WAIT_MS);
  }).then(next);
