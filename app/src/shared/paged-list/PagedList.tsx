import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import type { Paged } from "@/lib/api/cache/usePaged";
import { useNetwork } from "@/lib/device/network";
import { t } from "@/lib/i18n/translate";
import { Button } from "@/shared/ui/button/Button";
import { Row } from "@/shared/ui/layout/Row";
import { RetryNotice } from "@/shared/ui/notice/RetryNotice";
import { PullToRefresh } from "@/shared/ui/pull-to-refresh/PullToRefresh";
import { RowsSkeleton } from "@/shared/ui/skeleton/RowsSkeleton";
import { Text } from "@/shared/ui/text/Text";
import { useColors } from "@/theme/scheme";
import { SIZE, SPACE } from "@/theme/tokens";
import { ListCell } from "./ListCell";

export type PagedListProps<Item> = Pick<
  FlashListProps<Item>,
  "renderItem" | "numColumns" | "onScroll" | "onContentSizeChange"
> & {
  list: Paged<Item>;
  /** The side margin of the items. The header and the empty state span the whole width. */
  gutter: number;
  header?: ReactNode;
  skeleton?: ReactNode;
  empty: ReactNode;
  minHeight?: number;
  ref?: Ref<FlashListRef<Item>>;
};

const SCREENS_AHEAD = 1.5;
const NO_ANCHORING = { disabled: true };

// Each batch costs a layout of the whole screen, so the first one fills it.
const FIRST_BATCH = { initialDrawBatchSize: 4 };

const keyOf = (item: { id: string }): string => item.id;

/** A virtualised list with paging, pull-to-refresh, and its loading, empty and failed states. */
export const PagedList = <Item extends { id: string }>({
  list,
  gutter,
  header,
  skeleton,
  empty,
  minHeight,
  ...rest
}: PagedListProps<Item>): ReactNode => {
  const { items, failure, hasMore, loadMore, refresh } = list;
  const colors = useColors();
  const isOffline = useNetwork((network) => network.isOffline);
  const fullWidth = { marginHorizontal: -gutter };
  const unloaded = failure ? <RetryNotice onRetry={refresh} /> : (skeleton ?? <RowsSkeleton />);

  const retryRow = (message: string, onPress: () => unknown): ReactNode => (
    <Row style={styles.status}>
      <Text variant="small" color="soft">
        {message}
      </Text>
      <Button look="plain" label={t("common.retry")} onPress={onPress} />
    </Row>
  );

  return (
    <FlashList
      {...rest}
      data={items}
      keyExtractor={keyOf}
      CellRendererComponent={ListCell}
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: SPACE.lg, minHeight }}
      maintainVisibleContentPosition={NO_ANCHORING}
      overrideProps={FIRST_BATCH}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      refreshControl={<PullToRefresh onRefresh={refresh} />}
      onEndReachedThreshold={SCREENS_AHEAD}
      onEndReached={failure ? undefined : loadMore}
      ListHeaderComponent={
        <View style={fullWidth}>
          {header}
          {items &&
            failure === "first" &&
            !isOffline &&
            retryRow(t("common.refreshFailed"), refresh)}
        </View>
      }
      ListEmptyComponent={<View style={items && fullWidth}>{items ? empty : unloaded}</View>}
      ListFooterComponent={
        <View>
          {failure === "next" && retryRow(t("common.moreFailed"), loadMore)}
          {hasMore && !failure && (
            <ActivityIndicator
              aria-label={t("common.loadingMore")}
              color={colors.faint}
              style={styles.status}
            />
          )}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({ status: { minHeight: SIZE.touch, justifyContent: "center" } });
