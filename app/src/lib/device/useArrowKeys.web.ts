import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import type { ArrowHandlers, Direction } from "./useArrowKeys";

const DIRECTIONS: Record<string, Direction> = {
  ArrowLeft: "left",
  ArrowRight: "right",
  ArrowUp: "up",
  ArrowDown: "down",
};

/** An open dialog takes the keys from the page under it. */
export const useArrowKeys = (handlers: ArrowHandlers, scope: "page" | "dialog"): void => {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    const onKeyDown = (event: KeyboardEvent): void => {
      const direction = DIRECTIONS[event.key];
      const activeScope = document.querySelector("[aria-modal]") ? "dialog" : "page";
      if (direction && scope === activeScope && !event.altKey && !event.metaKey)
        handlers[direction]?.();
    };
    window.addEventListener("keydown", onKeyDown);
    return () => window.removeEventListener("keydown", onKeyDown);
  }, [handlers, scope, isFocused]);
};
