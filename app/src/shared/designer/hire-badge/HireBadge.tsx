import type { ReactNode } from "react";
import { View } from "react-native";
import { t } from "@/lib/i18n/translate";
import { Row } from "@/shared/ui/layout/Row";
import { Text } from "@/shared/ui/text/Text";
import { themedStyles } from "@/theme/scheme";
import { RADIUS, SPACE } from "@/theme/tokens";
import type { TextVariant } from "@/theme/typography";

export const HireBadge = ({ variant = "mono" }: { variant?: TextVariant }): ReactNode => {
  const styles = useStyles();
  return (
    <Row style={styles.badge}>
      <View style={styles.dot} />
      <Text variant={variant} color="good" numberOfLines={1}>
        {t("profile.available")}
      </Text>
    </Row>
  );
};

const useStyles = themedStyles((colors) => ({
  badge: { maxWidth: "100%", columnGap: SPACE.xs + SPACE.xxs },
  dot: {
    width: SPACE.sm,
    height: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.good,
  },
}));
