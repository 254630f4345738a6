import { Stack } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";

export const ScreenStack = ({ children }: PropsWithChildren): ReactNode => (
  // A swipe from anywhere but the edge leafs through shots.
  <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>{children}</Stack>
);
