import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { useUnreadCount } from "@/lib/api/activity";
import { t } from "@/lib/i18n/translate";
import { Text } from "@/shared/ui/text/Text";
import { themedStyles } from "@/theme/scheme";
import { RADIUS, SPACE } from "@/theme/tokens";

const MOST_SHOWN = 99;

export const UnreadBadge = ({ style }: { style?: StyleProp<ViewStyle> }): ReactNode => {
  const styles = useStyles();
  const count = useUnreadCount();
  if (count === 0) return null;
  return (
    <View
      role="img"
      aria-label={t("activity.unreadCount", { count })}
      style={[styles.badge, style]}
    >
      <Text variant="tiny" color="onAccent" numberOfLines={1} allowFontScaling={false}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  badge: {
    minWidth: SPACE.lg,
    alignItems: "center",
    paddingHorizontal: SPACE.xs,
    backgroundColor: colors.accent,
    borderRadius: RADIUS.round,
  },
}));
