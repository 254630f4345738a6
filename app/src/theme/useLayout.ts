import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZE, SPACE, WIDE_FROM } from "./tokens";

type Layout = {
  /** Without the sides that a notch takes in landscape. */
  width: number;
  height: number;
  isWide: boolean;
  /** The side margin of a page that fills the window, such as a grid. */
  gutter: number;
  /** The side margin of a page that is one column of text. */
  columnGutter: number;
};

export const useLayout = (): Layout => {
  const { width: windowWidth, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const width = windowWidth - left - right;
  const isWide = width >= WIDE_FROM;
  return {
    width,
    height,
    isWide,
    gutter: isWide ? Math.max(SPACE.xxl, (width - SIZE.page) / 2) : SPACE.lg,
    columnGutter: Math.max(SPACE.lg, (width - SIZE.column) / 2),
  };
};
