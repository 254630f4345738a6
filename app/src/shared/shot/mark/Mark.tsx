import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { StyleSheet } from "react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import type { IconName } from "@/shared/ui/icon/icons";
import { Row } from "@/shared/ui/layout/Row";
import { Text } from "@/shared/ui/text/Text";
import { SchemeContext } from "@/theme/scheme";
import { FIXED_COLORS, RADIUS, SPACE } from "@/theme/tokens";

type Props = { icon?: IconName; label?: string; style?: StyleProp<ViewStyle> };

/** A small label that lies on the work, dark in both themes. */
export const Mark = ({ icon, label, style }: Props): ReactNode => (
  <SchemeContext value="dark">
    <Row gap="xs" style={[styles.mark, style]}>
      {icon && <Icon name={icon} size="xs" />}
      {label !== undefined && <Text variant="tiny">{label}</Text>}
    </Row>
  </SchemeContext>
);

const styles = StyleSheet.create({
  mark: {
    position: "absolute",
    margin: SPACE.sm - SPACE.xxs,
    paddingHorizontal: SPACE.sm - SPACE.xxs,
    paddingVertical: SPACE.xxs,
    backgroundColor: FIXED_COLORS.mark,
    borderRadius: RADIUS.box,
  },
});
