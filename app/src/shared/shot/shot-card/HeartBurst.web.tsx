import { BURST_MS } from "@tackwall/contract/tokens";
import type { ReactNode } from "react";
import { BurstHeart } from "./BurstHeart";

const POP = {
  offset: [0, 0.2, 0.4, 0.7, 1],
  opacity: [0, 1, 1, 1, 0],
  scale: [0.3, 1.2, 1, 1, 1.4],
};

const pop = (element: HTMLElement | null): void => {
  if (!window.matchMedia("(prefers-reduced-motion: reduce)").matches)
    element?.animate(POP, { duration: BURST_MS, fill: "forwards" });
};

/** The browser's own animation keeps Reanimated out of the first load. */
export const HeartBurst = ({ onDone }: { onDone: () => void }): ReactNode => (
  <div ref={pop} style={{ position: "absolute", inset: 0, display: "flex" }}>
    <BurstHeart onDone={onDone} />
  </div>
);
