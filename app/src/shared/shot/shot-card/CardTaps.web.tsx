import { DOUBLE_TAP_MS } from "@tackwall/contract/tokens";
import { type ReactNode, useEffect, useRef } from "react";
import type { GestureResponderEvent } from "react-native";
import { goTo } from "@/lib/navigation/go";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import type { CardTapsProps } from "./CardTaps";

/** Counts clicks on a real link: a browser never makes one of a scroll or a pinch. */
export const CardTaps = ({
  href,
  label,
  onDoubleTap,
  onLongPress,
  children,
}: CardTapsProps): ReactNode => {
  const opening = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(opening.current), []);

  const finish = (action: () => void): void => {
    clearTimeout(opening.current);
    opening.current = undefined;
    action();
  };
  const onPress = ({ nativeEvent }: GestureResponderEvent): void => {
    const isByPointer = nativeEvent instanceof MouseEvent && nativeEvent.detail > 0;
    if (!isByPointer) goTo(href);
    else if (opening.current) finish(onDoubleTap);
    else opening.current = setTimeout(() => finish(() => goTo(href)), DOUBLE_TAP_MS);
  };

  return (
    <Touchable href={href} aria-label={label} onPress={onPress} onLongPress={onLongPress}>
      {children}
    </Touchable>
  );
};
