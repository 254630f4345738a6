import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** Fills its parent. A hidden pane stays mounted and laid out, so its lists keep their place. */
export const Pane = ({ isShown, children }: PropsWithChildren<{ isShown: boolean }>): ReactNode => (
  <View
    aria-hidden={!isShown}
    collapsable={false}
    style={[StyleSheet.absoluteFill, !isShown && styles.hidden]}
  >
    {children}
  </View>
);

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: "none" } });
