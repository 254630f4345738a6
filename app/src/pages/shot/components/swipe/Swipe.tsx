import { type PropsWithChildren, type ReactNode, useEffect, useRef, useState } from "react";
import { Animated, PanResponder, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import type { Steps } from "@/pages/shot/hooks/useLeafing";
import { isOverlayOpen } from "@/shared/ui/overlay/Overlay";
import { SPACE } from "@/theme/tokens";

const START_DISTANCE = SPACE.lg;
const STEP_DISTANCE = SPACE.huge + SPACE.lg;

/** Follows a sideways drag, and steps to the neighbouring shot when it is let go far enough. */
export const Swipe = ({
  toPrevious,
  toNext,
  style,
  children,
}: PropsWithChildren<Steps & { style?: StyleProp<ViewStyle> }>): ReactNode => {
  const [offset] = useState(() => new Animated.Value(0));
  // A responder made anew in mid-drag would forget how far the finger has come.
  const steps = useRef<Steps>({});
  useEffect(() => {
    steps.current = { toPrevious, toNext };
  }, [toPrevious, toNext]);

  const [responder] = useState(() => {
    const stepFor = (dx: number): (() => void) | undefined =>
      dx > 0 ? steps.current.toPrevious : steps.current.toNext;
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy, numberActiveTouches }) =>
        numberActiveTouches === 1 &&
        !isOverlayOpen() &&
        Math.abs(dx) > Math.max(START_DISTANCE, 2 * Math.abs(dy)) &&
        stepFor(dx) !== undefined,
      onPanResponderMove: (_, { dx }) => offset.setValue(dx),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: () => offset.setValue(0),
      onPanResponderRelease: (_, { dx }) => {
        offset.setValue(0);
        if (Math.abs(dx) > STEP_DISTANCE) stepFor(dx)?.();
      },
    });
  });

  return (
    <Animated.View
      {...responder.panHandlers}
      style={[styles.page, style, { transform: [{ translateX: offset }] }]}
    >
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({ page: { flexGrow: 1, ...{ touchAction: "pan-y" } } });
