import { oneOf } from "@tackwall/contract/vocabulary";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { type Direction, useArrowKeys } from "@/lib/device/useArrowKeys";
import { t } from "@/lib/i18n/translate";
import { IconButton } from "@/shared/ui/button/IconButton";
import { Row } from "@/shared/ui/layout/Row";
import { SPACE } from "@/theme/tokens";
import { type Stage, type Zoom, zoomedTo } from "./zoom";

type Props = PropsWithChildren<{ stage: Stage; label: string; onRest?: (zoom: Zoom) => void }>;

const STEP = 1.6;
const NUDGES = { left: [1, 0], right: [-1, 0], up: [0, 1], down: [0, -1] } as const;
const DIRECTIONS = ["left", "right", "up", "down"] as const;

/** Pinch, drag and double-tap, with buttons, arrow keys and screen reader actions that do the same. */
export const PanZoom = ({ stage, label, onRest, children }: Props): ReactNode => {
  const { frame, content } = stage;
  const zoom = useSharedValue<Zoom>({ scale: 1, x: 0, y: 0 });
  const focus = useSharedValue({ x: frame.width / 2, y: frame.height / 2 });
  const placement = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const rest = (at: Zoom): void => {
    "worklet";
    zoom.set(withTiming(at, { duration: 160 }));
    if (onRest) scheduleOnRN(onRest, at);
  };
  const moved = (byX: number, byY: number): Zoom => {
    "worklet";
    const { scale, x, y } = zoom.get();
    return zoomedTo(stage, { scale, x: x + byX, y: y + byY }, scale);
  };
  const scaled = (by: number, atX: number, atY: number): Zoom => {
    "worklet";
    return zoomedTo(
      stage,
      zoom.get(),
      zoom.get().scale * by,
      atX - frame.width / 2,
      atY - frame.height / 2,
    );
  };
  const step = (by: number): void => rest(scaled(by, frame.width / 2, frame.height / 2));
  const nudge = (direction: Direction): void =>
    rest(moved(NUDGES[direction][0] * SPACE.huge, NUDGES[direction][1] * SPACE.huge));
  useArrowKeys(
    Object.fromEntries(DIRECTIONS.map((direction) => [direction, () => nudge(direction)])),
    "dialog",
  );

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      // The pinch's own focal point is measured from the page on the web, and from the view on phones.
      .onTouchesMove(({ allTouches: [one, other] }) => {
        if (one && other) focus.set({ x: (one.x + other.x) / 2, y: (one.y + other.y) / 2 });
      })
      .onChange(({ scaleChange }) => zoom.set(scaled(scaleChange, focus.get().x, focus.get().y)))
      .onEnd(() => rest(zoom.get())),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => zoom.set(moved(changeX, changeY)))
      .onEnd(() => rest(zoom.get())),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(SPACE.xl)
      .onEnd(({ x, y }) =>
        rest(
          scaled(zoom.get().scale > 1 ? 0 : Math.max(STEP ** 2, frame.width / content.width), x, y),
        ),
      ),
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          accessibilityActions={DIRECTIONS.map((name) => ({
            name,
            label: t(`common.look_${name}`),
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            nudge(oneOf(DIRECTIONS, nativeEvent.actionName) ?? "down")
          }
          style={[styles.frame, frame]}
        >
          <Animated.View style={[styles.content, content, placement]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <Row>
        <IconButton icon="zoomOut" label={t("common.zoomOut")} onPress={() => step(1 / STEP)} />
        <IconButton icon="zoomIn" label={t("common.zoomIn")} onPress={() => step(STEP)} />
      </Row>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { alignItems: "center" },
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  content: { pointerEvents: "none" },
});
