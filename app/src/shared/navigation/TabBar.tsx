import type { ReactNode } from "react";
import { memo } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/shared/ui/icon/Icon";
import type { IconName } from "@/shared/ui/icon/icons";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { themedStyles } from "@/theme/scheme";
import { BORDER, RADIUS, SPACE } from "@/theme/tokens";
import { destinationOf, type Place, type TabsProps } from "./destinations";
import { UnreadBadge } from "./UnreadBadge";

const TABS: [Place, IconName][] = [
  ["home", "home"],
  ["search", "search"],
  ["upload", "plus"],
  ["activity", "bell"],
  ["profile", "user"],
];

export const TabBar = memo((tabs: TabsProps): ReactNode => {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      {TABS.map(([place, icon]) => {
        const { label, isCurrent, link } = destinationOf(place, tabs);
        const color = isCurrent ? "accentText" : "soft";
        return (
          <Touchable
            key={place}
            {...link}
            accessibilityState={{ selected: isCurrent }}
            style={styles.tab}
          >
            <View style={[styles.icon, place === "upload" && styles.upload]}>
              {place === "upload" ? (
                <Icon name={icon} color="onAccent" />
              ) : (
                <Icon name={icon} size="md" color={color} />
              )}
            </View>
            <Text variant="tiny" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {label}
            </Text>
            {place === "activity" && <UnreadBadge style={styles.badge} />}
          </Touchable>
        );
      })}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    backgroundColor: colors.page,
    borderTopWidth: BORDER.rule,
    borderColor: colors.rule,
  },
  tab: { flex: 1, alignItems: "center", gap: SPACE.xs, paddingVertical: SPACE.sm },
  icon: {
    width: SPACE.xl + SPACE.md,
    height: SPACE.xl,
    alignItems: "center",
    justifyContent: "center",
  },
  upload: { backgroundColor: colors.accent, borderRadius: RADIUS.box },
  badge: { position: "absolute", top: SPACE.xs, left: "52%" },
}));
