import type { PropsWithChildren, ReactNode } from "react";
import { Column } from "@/shared/ui/layout/Column";

/** Gesture Handler stays out of the web's first load; the pieces that need it bring their own root. */
export const AppRoot = ({ children }: PropsWithChildren): ReactNode => (
  <Column isGrowing>{children}</Column>
);
