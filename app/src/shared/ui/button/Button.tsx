import type { ReactNode } from "react";
import { ActivityIndicator, type PressableProps, StyleSheet } from "react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import type { IconName } from "@/shared/ui/icon/icons";
import { Text } from "@/shared/ui/text/Text";
import { type Target, Touchable } from "@/shared/ui/touchable/Touchable";
import { useColors } from "@/theme/scheme";
import { BORDER, type ColorName, OPACITY, RADIUS, SIZE, SPACE } from "@/theme/tokens";

const LOOKS = {
  primary: { ink: "onAccent", border: "accent", fill: "accent" },
  outline: { ink: "text", border: "fieldBorder" },
  active: { ink: "accentText", border: "accentText" },
  danger: { ink: "bad", border: "bad" },
  plain: { ink: "accentText" },
  quiet: { ink: "soft" },
} as const satisfies Record<string, Look>;

type Look = { ink: ColorName; border?: ColorName; fill?: ColorName };

export type ButtonProps = Target &
  Pick<PressableProps, "aria-label"> & {
    label: string;
    look?: keyof typeof LOOKS;
    icon?: IconName;
    isIconFilled?: boolean;
    /** Stands in an icon's place. */
    children?: ReactNode;
    isBusy?: boolean;
    isDisabled?: boolean;
    /** Shares a row's width with its neighbours. */
    isGrowing?: boolean;
  };

export const Button = ({
  label,
  look = "outline",
  icon,
  isIconFilled,
  isBusy,
  isDisabled,
  isGrowing,
  children,
  ...rest
}: ButtonProps): ReactNode => {
  const colors = useColors();
  const { ink, border, fill }: Look = LOOKS[look];
  return (
    <Touchable
      aria-label={label}
      {...rest}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[
        styles.button,
        border && [
          styles.boxed,
          { borderColor: colors[border], backgroundColor: fill && colors[fill] },
        ],
        isGrowing && styles.growing,
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} isFilled={isIconFilled} />
      )}
      {children}
      <Text variant="strong" color={ink} isCentered>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    paddingHorizontal: SPACE.sm,
  },
  boxed: { paddingHorizontal: SPACE.lg, borderWidth: BORDER.control, borderRadius: RADIUS.box },
  growing: { flex: 1, alignSelf: "stretch", paddingHorizontal: SPACE.xs },
  disabled: { opacity: OPACITY.disabled },
});
