import { CARD_GAP, COLUMN_STEPS } from "@tackwall/contract/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Column } from "@/shared/ui/layout/Column";
import { Bone } from "@/shared/ui/skeleton/Bone";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { SPACE, THUMBNAIL_RATIO } from "@/theme/tokens";
import { useLayout } from "@/theme/useLayout";
import { PagedList, type PagedListProps } from "./PagedList";

export type CardGridProps<Item> = Omit<
  PagedListProps<Item>,
  "gutter" | "renderItem" | "numColumns" | "skeleton"
> & {
  renderCard: (item: Item) => ReactNode;
  /** For a grid that doesn't have the whole window. */
  frame?: { width: number; gutter: number };
};

const SKELETON_ROWS = 3;

export const CardGrid = <Item extends { id: string }>({
  renderCard,
  frame,
  ...list
}: CardGridProps<Item>): ReactNode => {
  const layout = useLayout();
  const { width, gutter } = frame ?? layout;
  const columns = COLUMN_STEPS.filter((from) => Math.max(0, width - 2 * gutter) >= from).length;
  const halfGap = (layout.isWide ? CARD_GAP.wide : CARD_GAP.narrow) / 2;
  const blanks = Array.from({ length: columns * SKELETON_ROWS }, (_, index) => index);

  return (
    <PagedList
      {...list}
      numColumns={columns}
      gutter={gutter - halfGap}
      renderItem={({ item }) => (
        <View style={{ paddingHorizontal: halfGap }}>{renderCard(item)}</View>
      )}
      skeleton={
        <Skeleton style={styles.blanks}>
          {blanks.map((blank) => (
            <Column
              key={blank}
              gap="sm"
              style={{ width: `${100 / columns}%`, paddingHorizontal: halfGap }}
            >
              <Bone aspectRatio={THUMBNAIL_RATIO} />
              <Bone width="60%" height={SPACE.md} />
            </Column>
          ))}
        </Skeleton>
      }
    />
  );
};

const styles = StyleSheet.create({ blanks: { flexDirection: "row", flexWrap: "wrap" } });
