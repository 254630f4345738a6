import { useRoute } from "expo-router";
import { useNavigationState } from "expo-router/react-navigation";
import type { PropsWithChildren, ReactNode } from "react";
import { Pane } from "@/shared/ui/pane/Pane";

/** On the web a covered tab would otherwise stay within the keyboard's reach. Phones detach it themselves. */
export const TabPane = ({ children }: PropsWithChildren): ReactNode => {
  const { key } = useRoute();
  return (
    <Pane isShown={useNavigationState((tabs) => tabs.routes[tabs.index]?.key === key)}>
      {children}
    </Pane>
  );
};
