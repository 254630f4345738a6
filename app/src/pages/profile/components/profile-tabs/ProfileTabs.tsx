import { formatCount } from "@tackwall/contract/format";
import type { ProfileTab } from "@tackwall/contract/profile";
import { router } from "expo-router";
import type { ReactNode } from "react";
import type { User } from "@/lib/api/generated/types.gen";
import { t } from "@/lib/i18n/translate";
import { Row } from "@/shared/ui/layout/Row";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { themedStyles } from "@/theme/scheme";
import { BORDER, SIZE, SPACE } from "@/theme/tokens";

type Props = { user: User; tabs: readonly ProfileTab[]; current: ProfileTab; gutter: number };

export const ProfileTabs = ({ user, tabs, current, gutter }: Props): ReactNode => {
  const styles = useStyles();
  const counts = { shots: user.shotsCount, buckets: user.bucketsCount };
  return (
    <Row role="tablist" gap="xl" style={[styles.bar, { paddingHorizontal: gutter }]}>
      {tabs.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === current}
          onPress={() => router.setParams({ tab: tab === "shots" ? undefined : tab })}
          style={[styles.tab, tab === current && styles.current]}
        >
          <Text
            variant="strong"
            color={tab === current ? "text" : "soft"}
            maxFontSizeMultiplier={1.3}
          >
            {t(`profile.tab_${tab}`)}
          </Text>
          {tab !== "about" && (
            <Text variant="mono" color="faint" maxFontSizeMultiplier={1.3}>
              {formatCount(counts[tab])}
            </Text>
          )}
        </Touchable>
      ))}
    </Row>
  );
};

const useStyles = themedStyles((colors) => ({
  bar: {
    height: SIZE.touch,
    alignItems: "flex-start",
    backgroundColor: colors.page,
    borderBottomWidth: BORDER.rule,
    borderColor: colors.rule,
  },
  tab: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs + SPACE.xxs,
    height: SIZE.touch,
    minWidth: SIZE.touch,
    borderBottomWidth: BORDER.marker,
    borderColor: "transparent",
  },
  current: { borderColor: colors.accent },
}));
