import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { useHasBlocks } from "@/lib/api/safety";
import { noteBlocks, takeOverFirstPaint } from "@/lib/navigation/first-paint";
import { Column } from "@/shared/ui/layout/Column";

/** Gesture Handler stays out of the web's first load; the pieces that need it bring their own root. */
export const AppRoot = ({ children }: PropsWithChildren): ReactNode => {
  const hasBlocks = useHasBlocks();
  useEffect(() => void takeOverFirstPaint(), []);
  useEffect(() => {
    if (hasBlocks !== undefined) noteBlocks(hasBlocks);
  }, [hasBlocks]);
  return <Column isGrowing>{children}</Column>;
};
