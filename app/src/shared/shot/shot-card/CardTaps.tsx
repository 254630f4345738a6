import { DOUBLE_TAP_MS } from "@tackwall/contract/tokens";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { type AppPath, goTo } from "@/lib/navigation/go";
import { OPACITY, SPACE } from "@/theme/tokens";

export type CardTapsProps = PropsWithChildren<{
  href: AppPath;
  label: string;
  onDoubleTap: () => void;
  onLongPress?: () => void;
}>;

/** One tap opens, once it is clear that no second follows. A finger that travels does neither. */
export const CardTaps = ({
  href,
  label,
  onDoubleTap,
  onLongPress,
  children,
}: CardTapsProps): ReactNode => {
  const [isPressed, setIsPressed] = useState(false);
  const open = (): void => goTo(href);
  const gesture = Gesture.Race(
    Gesture.LongPress()
      .runOnJS(true)
      .enabled(onLongPress !== undefined)
      .onStart(() => onLongPress?.()),
    Gesture.Exclusive(
      Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(2)
        .maxDelay(DOUBLE_TAP_MS)
        .maxDistance(SPACE.xl)
        .onStart(onDoubleTap),
      Gesture.Tap()
        .runOnJS(true)
        .maxDistance(SPACE.md)
        .onBegin(() => setIsPressed(true))
        .onStart(open)
        .onFinalize(() => setIsPressed(false)),
    ),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="link"
        aria-label={label}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={open}
        onAccessibilityTap={open}
        style={isPressed && { opacity: OPACITY.hovered }}
      >
        {children}
      </View>
    </GestureDetector>
  );
};
