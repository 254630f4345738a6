import { Stack } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { Column } from "@/shared/ui/layout/Column";
import { Pane } from "@/shared/ui/pane/Pane";

/** The router's own web stack takes covered screens out of the layout, and their lists lose their place. */
export const ScreenStack = ({ children }: PropsWithChildren): ReactNode => (
  <Stack
    layout={({ state, descriptors }) => (
      <Column isGrowing>
        {state.routes.map(({ key }, index) => (
          <Pane key={key} isShown={index === state.index}>
            {descriptors[key]?.render()}
          </Pane>
        ))}
      </Column>
    )}
  >
    {children}
  </Stack>
);
