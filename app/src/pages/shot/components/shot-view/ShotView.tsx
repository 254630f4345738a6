import { SHOT_LAYOUT } from "@tackwall/contract/tokens";
import { useIsFocused } from "expo-router";
import { type ReactNode, useDeferredValue, useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { reportView } from "@/lib/api/shots";
import { t } from "@/lib/i18n/translate";
import { ShotInfo, type ShotInfoProps } from "@/pages/shot/components/shot-info/ShotInfo";
import { ShotMedia } from "@/pages/shot/components/shot-media/ShotMedia";
import { ShotTools } from "@/pages/shot/components/shot-tools/ShotTools";
import { Swipe } from "@/pages/shot/components/swipe/Swipe";
import { useLeafing } from "@/pages/shot/hooks/useLeafing";
import { IconButton } from "@/shared/ui/button/IconButton";
import { Column } from "@/shared/ui/layout/Column";
import { Screen } from "@/shared/ui/screen/Screen";
import { TopBar } from "@/shared/ui/screen/TopBar";
import { Text } from "@/shared/ui/text/Text";
import { SPACE } from "@/theme/tokens";
import { useLayout } from "@/theme/useLayout";

/** Drawn from the card's summary at once, and filled in when the whole shot has come. */
export const ShotView = (props: ShotInfoProps): ReactNode => {
  const { summary, shot, portfolio } = props;
  const { id, title } = summary;
  const { width, isWide, gutter } = useLayout();
  // The work and its title answer the tap. All else waits for that frame, unless it is known already.
  const isWhole = useDeferredValue(true, shot !== undefined);
  const leafing = useLeafing(summary, portfolio, isWhole);
  const isFocused = useIsFocused();
  const [scrolledPast, setScrolledPast] = useState<string>();
  const mediaHeight = useRef(0);

  useEffect(() => {
    if (isFocused && isWhole) reportView(id);
  }, [id, isFocused, isWhole]);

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
        {isWhole && <ShotTools key={id} shot={summary} />}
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
            {isWhole && <ShotInfo {...props} />}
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
