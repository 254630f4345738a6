import type { PropsWithChildren, ReactNode } from "react";

const FILL = { position: "absolute", inset: 0, display: "flex", flexDirection: "column" } as const;

export const Pane = ({ isShown, children }: PropsWithChildren<{ isShown: boolean }>): ReactNode => (
  <div style={{ ...FILL, visibility: isShown ? undefined : "hidden" }}>{children}</div>
);
