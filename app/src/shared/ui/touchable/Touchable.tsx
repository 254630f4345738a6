import type { ReactNode } from "react";
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { type AppPath, goTo } from "@/lib/navigation/go";
import { OPACITY } from "@/theme/tokens";
import { buttonProps, innerLinkProps, outerLinkProps } from "./press-props";

/** What a press does: open a screen, open an outside address, or only call `onPress`. */
export type Target = {
  href?: AppPath;
  url?: string;
  onPress?: (event: GestureResponderEvent) => void;
};

type Props = Omit<PressableProps, "style" | "onPress"> & Target & { style?: StyleProp<ViewStyle> };

const targetProps = ({ href, url, onPress }: Target): PressableProps => {
  if (href) return innerLinkProps(href, onPress ?? (() => goTo(href)));
  return url ? outerLinkProps(url) : buttonProps(onPress);
};

export const Touchable = ({ href, url, onPress, style, ...rest }: Props): ReactNode => (
  <Pressable
    {...targetProps({ href, url, onPress })}
    {...rest}
    style={({ pressed, hovered }) => [hovered && styles.hovered, pressed && styles.pressed, style]}
  />
);

const styles = StyleSheet.create({
  hovered: { opacity: OPACITY.hovered },
  pressed: { opacity: OPACITY.pressed },
});
