import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "@/theme/scheme";
import { BORDER, SPACE } from "@/theme/tokens";
import { useLayout } from "@/theme/useLayout";

/** Holds a screen's main button in view, above the keyboard. */
export const BottomBar = ({ children }: PropsWithChildren): ReactNode => {
  const { columnGutter } = useLayout();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        useStyles().bar,
        { paddingHorizontal: columnGutter, paddingBottom: Math.max(bottom, SPACE.md) },
      ]}
    >
      {children}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  bar: { paddingTop: SPACE.md, borderTopWidth: BORDER.rule, borderColor: colors.rule },
}));
