import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/lib/i18n/translate";
import { goBack } from "@/lib/navigation/go";
import { IconButton } from "@/shared/ui/button/IconButton";
import { Row } from "@/shared/ui/layout/Row";
import { Text } from "@/shared/ui/text/Text";
import { ICON_SIZE, SIZE, SPACE } from "@/theme/tokens";

export type TopBarProps = PropsWithChildren<{
  /** The screen's heading, or anything else that stands beside the way back. */
  title?: ReactNode;
  exit?: "back" | "close" | "none";
  onExit?: () => void;
  gutter?: number;
}>;

// An icon is narrower than its button, so the button overhangs the margin to line the icon up with it.
const OVERHANG = (SIZE.touch - ICON_SIZE.md) / 2;

export const TopBar = ({
  title,
  exit = "back",
  onExit = goBack,
  gutter = SPACE.lg,
  children,
}: TopBarProps): ReactNode => (
  <View
    style={[
      styles.bar,
      {
        paddingLeft: exit === "none" ? gutter : gutter - OVERHANG,
        paddingRight: gutter - OVERHANG,
      },
    ]}
  >
    {exit !== "none" && (
      <IconButton
        icon={exit === "back" ? "arrowLeft" : "close"}
        label={t(`common.${exit}`)}
        onPress={() => onExit()}
      />
    )}
    <Row isGrowing style={exit !== "none" && styles.afterExit}>
      {typeof title === "string" ? (
        <Text variant="title" headingLevel={1} numberOfLines={1}>
          {title}
        </Text>
      ) : (
        title
      )}
    </Row>
    {children}
  </View>
);

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", minHeight: SIZE.bar },
  afterExit: { marginLeft: SPACE.sm },
});
