import type { ReactNode } from "react";
import type { User } from "@/lib/api/generated/types.gen";
import { t } from "@/lib/i18n/translate";
import { Row } from "@/shared/ui/layout/Row";
import { Text } from "@/shared/ui/text/Text";
import { themedStyles } from "@/theme/scheme";
import { RADIUS, SPACE } from "@/theme/tokens";

export const Handle = ({ user }: { user: User }): ReactNode => {
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      <Text variant="mono" color="faint" numberOfLines={1}>{`@${user.username}`}</Text>
      {user.followsMe && (
        <Text variant="tiny" color="soft" style={styles.followsMe}>
          {t("profile.followsYou")}
        </Text>
      )}
    </Row>
  );
};

const useStyles = themedStyles((colors) => ({
  row: { flexShrink: 1 },
  followsMe: {
    flexShrink: 0,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.xxs,
    backgroundColor: colors.sunken,
    borderRadius: RADIUS.box,
  },
}));
