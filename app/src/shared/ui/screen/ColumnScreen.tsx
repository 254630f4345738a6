import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE } from "@/theme/tokens";
import { useLayout } from "@/theme/useLayout";
import { BottomBar } from "./BottomBar";
import { Screen } from "./Screen";
import { TopBar, type TopBarProps } from "./TopBar";

type Props = Pick<TopBarProps, "exit" | "children"> & {
  title: string;
  barEnd?: ReactNode;
  footer?: ReactNode;
};

/** A screen that is one scrolling column, such as a form. */
export const ColumnScreen = ({ title, exit, barEnd, footer, children }: Props): ReactNode => {
  const { columnGutter } = useLayout();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen title={title}>
      <TopBar title={title} exit={exit} gutter={columnGutter}>
        {barEnd}
      </TopBar>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.body,
          { paddingHorizontal: columnGutter, paddingBottom: bottom + SPACE.xl },
        ]}
      >
        {children}
      </ScrollView>
      {footer && <BottomBar>{footer}</BottomBar>}
    </Screen>
  );
};

const styles = StyleSheet.create({ body: { gap: SPACE.lg, paddingTop: SPACE.xs } });
