import { useIsFocused, usePathname } from "expo-router";
import { useEffect } from "react";

/** While a screen is held, closing or reloading the page asks first, and Back is undone and reported. */
export const useBrowserExit = (isHeld: boolean, onBack: () => void): void => {
  const isActive = useIsFocused() && isHeld;
  const pathname = usePathname();

  useEffect(() => {
    if (!isActive) return;
    const listening = new AbortController();
    const options = { signal: listening.signal, capture: true };
    const stay = (event: PopStateEvent): void => {
      event.stopImmediatePropagation();
      if (window.location.pathname === pathname) onBack();
      else window.history.forward();
    };
    window.addEventListener("popstate", stay, options);
    window.addEventListener("beforeunload", (event) => event.preventDefault(), options);
    return () => listening.abort();
  }, [isActive, pathname, onBack]);
};
