import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Icon } from "@/shared/ui/icon/Icon";
import { themedStyles } from "@/theme/scheme";
import { SIZE, SPACE } from "@/theme/tokens";

/** The row being dragged, and where it is now, both counted in rows. */
export type Drag = { from: number; at: number };

type Props = PropsWithChildren<{
  index: number;
  count: number;
  height: number;
  drag: SharedValue<Drag | null>;
  onMove: (from: number, to: number) => void;
}>;

const placeOf = (index: number, drag: Drag | null): number => {
  "worklet";
  if (!drag) return index;
  if (index === drag.from) return drag.at;
  const withoutDragged = index > drag.from ? index - 1 : index;
  return withoutDragged >= Math.round(drag.at) ? withoutDragged + 1 : withoutDragged;
};

export const SortableRow = ({ index, count, height, drag, onMove, children }: Props): ReactNode => {
  const styles = useStyles();
  const placement = useAnimatedStyle(() => ({
    zIndex: drag.get()?.from === index ? 1 : 0,
    transform: [{ translateY: placeOf(index, drag.get()) * height }],
  }));

  // The dropped row holds its place until the new order has been drawn.
  useEffect(() => {
    if (drag.get()?.at === index) drag.set(null);
  }, [drag, index]);

  const gesture = Gesture.Pan()
    .minDistance(0)
    .onChange(({ translationY }) =>
      drag.set({
        from: index,
        at: Math.min(count - 1, Math.max(0, index + translationY / height)),
      }),
    )
    .onFinalize(() => {
      const to = Math.round(drag.get()?.at ?? index);
      drag.set(to === index ? null : { from: index, at: to });
      if (to !== index) scheduleOnRN(onMove, index, to);
    });

  return (
    <Animated.View style={[styles.row, { height }, placement]}>
      <GestureDetector gesture={gesture}>
        <View testID="drag-handle" collapsable={false} style={styles.handle}>
          <Icon name="grip" color="faint" />
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
};

const useStyles = themedStyles((colors) => ({
  row: {
    position: "absolute",
    left: -SPACE.lg,
    right: -SPACE.md,
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: colors.page,
  },
  handle: {
    alignSelf: "stretch",
    width: SIZE.touch,
    alignItems: "center",
    justifyContent: "center",
    cursor: "pointer",
  },
}));
