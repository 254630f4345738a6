import { FEED_LABELS, FEEDS, type Feed, oneOf } from "@tackwall/contract/vocabulary";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { FeedFilters } from "@/lib/api/feeds";
import { asMember } from "@/lib/auth/gate";
import { useIsMember } from "@/lib/auth/session";
import { t } from "@/lib/i18n/translate";
import { FeedPane } from "@/pages/feed/components/feed-pane/FeedPane";
import { Column } from "@/shared/ui/layout/Column";
import { Screen } from "@/shared/ui/screen/Screen";
import { TopBar } from "@/shared/ui/screen/TopBar";
import { Segments } from "@/shared/ui/segments/Segments";
import { Text } from "@/shared/ui/text/Text";
import { Wordmark } from "@/shared/ui/wordmark/Wordmark";
import { SIZE, SPACE } from "@/theme/tokens";
import { useLayout } from "@/theme/useLayout";

export const HomeScreen = ({
  feed: wanted,
  ...filters
}: FeedFilters & { feed: Feed }): ReactNode => {
  const { isWide, gutter } = useLayout();
  const isMember = useIsMember();
  const feeds = FEEDS.filter((option) => isMember || option !== "following");
  const feed = oneOf(feeds, wanted) ?? "popular";

  const choose = (option: Feed): void => {
    const show = (): void => router.setParams({ feed: option === "popular" ? undefined : option });
    if (option === "following") void asMember(show);
    else show();
  };

  return (
    <Screen>
      {isWide ? (
        <Text headingLevel={1} style={styles.unseen}>
          {t("common.home")}
        </Text>
      ) : (
        <TopBar exit="none" title={<Wordmark headingLevel={1} />} />
      )}
      <View style={[styles.segments, { marginHorizontal: gutter }, isWide && styles.wideSegments]}>
        <Segments
          label={t("feed.label")}
          options={FEEDS}
          labelOf={(option) => FEED_LABELS[option]}
          value={feed}
          onChange={choose}
        />
      </View>
      <Column isGrowing>
        {feeds.map((option) => (
          <FeedPane key={option} feed={option} isShown={option === feed} {...filters} />
        ))}
      </Column>
    </Screen>
  );
};

const styles = StyleSheet.create({
  segments: { marginBottom: SPACE.xs },
  wideSegments: { maxWidth: SIZE.dialog, marginTop: SPACE.xl },
  unseen: { position: "absolute", opacity: 0 },
});
