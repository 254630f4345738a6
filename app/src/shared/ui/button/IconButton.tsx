import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import type { IconName } from "@/shared/ui/icon/icons";
import { type Target, Touchable } from "@/shared/ui/touchable/Touchable";
import { type ColorName, OPACITY, SIZE } from "@/theme/tokens";

type Props = Target & { icon: IconName; label: string; color?: ColorName; isDisabled?: boolean };

export const IconButton = ({ icon, label, color, isDisabled, ...target }: Props): ReactNode => (
  <Touchable
    {...target}
    aria-label={label}
    disabled={isDisabled}
    style={[styles.button, isDisabled && styles.disabled]}
  >
    <Icon name={icon} size="md" color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { width: SIZE.touch, height: SIZE.touch, alignItems: "center", justifyContent: "center" },
  disabled: { opacity: OPACITY.disabled },
});
