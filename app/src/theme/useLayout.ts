import { useWindowDimensions } from "react-native";
import { SIZE, SPACE, WIDE_FROM } from "./tokens";

type Layout = {
  width: number;
  height: number;
  isWide: boolean;
  /** The side margin of a page that fills the window, such as a grid. */
  gutter: number;
  /** The side margin of a page that is one column of text. */
  columnGutter: number;
};

export const useLayout = (): Layout => {
  const { width, height } = useWindowDimensions();
  const isWide = width >= WIDE_FROM;
  return {
    width,
    height,
    isWide,
    gutter: isWide ? Math.max(SPACE.xxl, (width - SIZE.page) / 2) : SPACE.lg,
    columnGutter: Math.max(SPACE.lg, (width - SIZE.column) / 2),
  };
};
