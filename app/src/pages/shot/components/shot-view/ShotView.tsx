import { SHOT_LAYOUT } from "@tackwall/contract/tokens";
import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import type { PublishedShot, ShotSummary } from "@/lib/api/generated/types.gen";
import { reportView } from "@/lib/api/shots";
import { t } from "@/lib/i18n/translate";
import { MoreFromDesigner } from "@/pages/shot/components/more-from-designer/MoreFromDesigner";
import { ShotActions } from "@/pages/shot/components/shot-actions/ShotActions";
import { ShotMedia } from "@/pages/shot/components/shot-media/ShotMedia";
import { ShotStory } from "@/pages/shot/components/shot-story/ShotStory";
import { ShotTools } from "@/pages/shot/components/shot-tools/ShotTools";
import { Swipe } from "@/pages/shot/components/swipe/Swipe";
import { useLeafing } from "@/pages/shot/hooks/useLeafing";
import { DesignerRow } from "@/shared/designer/designer-row/DesignerRow";
import type { Portfolio } from "@/shared/shot/shot-href";
import { IconButton } from "@/shared/ui/button/IconButton";
import { Column } from "@/shared/ui/layout/Column";
import { RetryNotice } from "@/shared/ui/notice/RetryNotice";
import { Screen } from "@/shared/ui/screen/Screen";
import { TopBar } from "@/shared/ui/screen/TopBar";
import { Text } from "@/shared/ui/text/Text";
import { SPACE } from "@/theme/tokens";
import { useLayout } from "@/theme/useLayout";

type Props = {
  summary: ShotSummary;
  shot?: PublishedShot;
  portfolio?: Portfolio;
  onRetry?: () => unknown;
};

/** Drawn from the card's summary at once, and filled in when the whole shot has come. */
export const ShotView = ({ summary, shot, portfolio, onRetry }: Props): ReactNode => {
  const { id, title } = summary;
  const { width, isWide, gutter } = useLayout();
  const leafing = useLeafing(summary, portfolio);
  const isFocused = useIsFocused();
  const [scrolledPast, setScrolledPast] = useState<string>();
  const mediaHeight = useRef(0);

  useEffect(() => {
    if (isFocused) reportView(id);
  }, [id, isFocused]);

  return (
    <Screen title={t("shot.titleBy", { title, name: summary.owner.displayName })}>
      <TopBar
        gutter={gutter}
        title={
          leafing && (
            <Text variant="mono" color="faint">
              {leafing.position}
            </Text>
          )
        }
      >
        {leafing && (
          <>
            <IconButton
              icon="chevronLeft"
              label={t("shot.previous")}
              isDisabled={!leafing.toPrevious}
              onPress={leafing.toPrevious}
            />
            <IconButton
              icon="chevronRight"
              label={t("shot.next")}
              isDisabled={!leafing.toNext}
              onPress={leafing.toNext}
            />
          </>
        )}
        <ShotTools key={id} shot={summary} />
      </TopBar>
      <ScrollView
        key={id}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setScrolledPast(nativeEvent.contentOffset.y > mediaHeight.current ? id : undefined)
        }
      >
        <Swipe
          toPrevious={leafing?.toPrevious}
          toNext={leafing?.toNext}
          style={isWide && [styles.wide, { paddingHorizontal: gutter }]}
        >
          <View
            onLayout={({ nativeEvent }) => {
              mediaHeight.current = nativeEvent.layout.height;
            }}
          >
            <ShotMedia
              summary={summary}
              media={shot?.media}
              width={isWide ? width - 2 * gutter - SHOT_LAYOUT.infoWidth - SPACE.xxl : width}
              isInView={scrolledPast !== id}
            />
          </View>
          <Column gap="sm" style={isWide ? styles.wideInfo : styles.info}>
            <Text variant="display" headingLevel={1}>
              {title}
            </Text>
            <DesignerRow
              designer={
                shot?.owner ?? {
                  headline: "",
                  availableForHire: false,
                  followedByMe: false,
                  ...summary.owner,
                }
              }
            />
            <ShotActions summary={summary} isSaved={shot?.savedByMe ?? false} />
            {shot ? <ShotStory shot={shot} /> : onRetry && <RetryNotice onRetry={onRetry} />}
            {shot && <MoreFromDesigner shot={summary} portfolio={portfolio} />}
          </Column>
        </Swipe>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  wide: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACE.xxl,
    paddingBottom: SPACE.xxl,
  },
  info: { padding: SPACE.lg, paddingTop: SPACE.md },
  wideInfo: { flex: 1 },
});
