import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/theme/tokens";
import type { ColumnProps } from "./Column";

type Props = ColumnProps & { isWrapping?: boolean; isSpread?: boolean };

export const Row = ({
  gap = "sm",
  isWrapping,
  isSpread,
  isGrowing,
  style,
  ...rest
}: Props): ReactNode => (
  <View
    {...rest}
    style={[
      styles.row,
      { columnGap: SPACE[gap] },
      isWrapping && styles.wrapping,
      isSpread && styles.spread,
      isGrowing && styles.growing,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  growing: { flex: 1 },
});
