import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { type Drag, SortableRow } from "./SortableRow";

type Props = {
  rows: { key: string; content: ReactNode }[];
  rowHeight: number;
  onMove: (from: number, to: number) => void;
};

/** Rows of one height, each with a handle that drags it to another place. */
export const SortableRows = ({ rows, rowHeight, onMove }: Props): ReactNode => {
  const drag = useSharedValue<Drag | null>(null);
  return (
    <GestureHandlerRootView style={{ height: rows.length * rowHeight }}>
      {rows.map(({ key, content }, index) => (
        <SortableRow
          key={key}
          index={index}
          count={rows.length}
          height={rowHeight}
          drag={drag}
          onMove={onMove}
        >
          {content}
        </SortableRow>
      ))}
    </GestureHandlerRootView>
  );
};
