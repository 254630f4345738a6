import type { PropsWithChildren, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

export const AppRoot = ({ children }: PropsWithChildren): ReactNode => (
  <GestureHandlerRootView>{children}</GestureHandlerRootView>
);
