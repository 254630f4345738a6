import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACE } from "@/theme/tokens";

export type ColumnProps = ViewProps & { gap?: keyof typeof SPACE; isGrowing?: boolean };

export const Column = ({ gap, isGrowing, style, ...rest }: ColumnProps): ReactNode => (
  <View {...rest} style={[gap && { rowGap: SPACE[gap] }, isGrowing && styles.growing, style]} />
);

const styles = StyleSheet.create({ growing: { flex: 1 } });
