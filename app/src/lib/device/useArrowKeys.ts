export type Direction = "left" | "right" | "up" | "down";
export type ArrowHandlers = Partial<Record<Direction, () => void>>;

/** Phones step with buttons and swipes instead. */
export const useArrowKeys = (_handlers: ArrowHandlers, _scope: "page" | "dialog"): void => {};
