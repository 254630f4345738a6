import { useIsFocused, usePathname } from "expo-router";
import { useEffect } from "react";

let held: { pathname: string; onBack: () => void } | undefined;

/** Must start before the router, which acts on Back without asking any screen. */
export const watchBrowserBack = (): void =>
  window.addEventListener("popstate", (event) => {
    if (!held) return;
    event.stopImmediatePropagation();
    if (window.location.pathname === held.pathname) held.onBack();
    else window.history.forward();
  });

const askFirst = (event: BeforeUnloadEvent): void => event.preventDefault();

/** While a screen is held, closing or reloading the page asks first, and Back is undone and reported. */
export const useBrowserExit = (isHeld: boolean, onBack: () => void): void => {
  const isActive = useIsFocused() && isHeld;
  const pathname = usePathname();

  useEffect(() => {
    if (!isActive) return;
    held = { pathname, onBack };
    window.addEventListener("beforeunload", askFirst);
    return () => {
      held = undefined;
      window.removeEventListener("beforeunload", askFirst);
    };
  }, [isActive, pathname, onBack]);
};
