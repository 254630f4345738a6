import type { PropsWithChildren, ReactNode } from "react";

const FILL = { position: "absolute", inset: 0, display: "flex", flexDirection: "column" } as const;

// With `visibility` alone the browser restyles all that is covered before it draws the new screen.
const COVERED = { ...FILL, visibility: "hidden", contentVisibility: "hidden" } as const;

export const Pane = ({ isShown, children }: PropsWithChildren<{ isShown: boolean }>): ReactNode => (
  <div style={isShown ? FILL : COVERED}>{children}</div>
);
