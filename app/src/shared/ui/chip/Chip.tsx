import type { ReactNode } from "react";
import type { PressableProps } from "react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import type { IconName } from "@/shared/ui/icon/icons";
import { Row } from "@/shared/ui/layout/Row";
import { Text } from "@/shared/ui/text/Text";
import { selectedProps } from "@/shared/ui/touchable/selected-props";
import { type Target, Touchable } from "@/shared/ui/touchable/Touchable";
import { themedStyles } from "@/theme/scheme";
import { BORDER, RADIUS, SIZE, SPACE } from "@/theme/tokens";

type Props = Target &
  Pick<PressableProps, "aria-label" | "onLayout"> & {
    label: string;
    icon?: IconName;
    isSelected?: boolean;
  };

/** The box is drawn smaller than the area that answers a thumb. */
export const Chip = ({ label, icon, isSelected, ...rest }: Props): ReactNode => {
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      {...(isSelected !== undefined && selectedProps(isSelected))}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.box, isSelected && styles.selected]}>
        <Text variant="mono" color={isSelected ? "accentText" : "soft"} numberOfLines={1}>
          {label}
        </Text>
        {icon && <Icon name={icon} size="xs" color="soft" />}
      </Row>
    </Touchable>
  );
};

const useStyles = themedStyles((colors) => ({
  target: {
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    maxWidth: "100%",
    justifyContent: "center",
  },
  box: {
    minHeight: SIZE.chip,
    justifyContent: "center",
    paddingHorizontal: SPACE.sm + SPACE.xxs,
    borderWidth: BORDER.control,
    borderColor: colors.rule,
    borderRadius: RADIUS.box,
  },
  selected: { borderColor: colors.accentText },
}));
