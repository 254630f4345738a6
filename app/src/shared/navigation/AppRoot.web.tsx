import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { takeOverFirstPaint } from "@/lib/navigation/first-paint";
import { Column } from "@/shared/ui/layout/Column";

/** Gesture Handler stays out of the web's first load; the pieces that need it bring their own root. */
export const AppRoot = ({ children }: PropsWithChildren): ReactNode => {
  useEffect(() => void takeOverFirstPaint(), []);
  return <Column isGrowing>{children}</Column>;
};
