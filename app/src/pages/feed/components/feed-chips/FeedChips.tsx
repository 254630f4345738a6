import {
  CATEGORIES,
  type Feed,
  TIME_WINDOW_LABELS,
  TIME_WINDOWS,
} from "@tackwall/contract/vocabulary";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { FeedFilters } from "@/lib/api/feeds";
import { t } from "@/lib/i18n/translate";
import { CategoryFilter } from "@/shared/shot/category-filter/CategoryFilter";
import { ChipChoice } from "@/shared/ui/chip/ChipChoice";
import { SPACE } from "@/theme/tokens";
import { useLayout } from "@/theme/useLayout";

export const FeedChips = ({ feed, filters }: { feed: Feed; filters: FeedFilters }): ReactNode => {
  const { gutter } = useLayout();
  return (
    <View style={styles.chips}>
      {feed !== "following" && (
        <CategoryFilter
          categories={CATEGORIES}
          value={filters.category}
          onChange={(category) => router.setParams({ category })}
          gutter={gutter}
        />
      )}
      {feed === "popular" && (
        <ChipChoice
          label={t("feed.window")}
          options={TIME_WINDOWS}
          labelOf={(option) => TIME_WINDOW_LABELS[option]}
          value={filters.window ?? "all"}
          onChange={(option) => router.setParams({ window: option === "all" ? undefined : option })}
          gutter={gutter}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ chips: { minHeight: SPACE.sm, paddingBottom: SPACE.xs } });
