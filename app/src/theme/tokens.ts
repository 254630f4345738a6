import { FIXED_COLORS, type PALETTES } from "@tackwall/contract/palette";
import {
  AVATAR_SIZE,
  BORDER,
  ICON_SIZE,
  OPACITY,
  RADIUS,
  SIZE,
  SPACE,
  THUMBNAIL_RATIO,
  WIDE_FROM,
} from "@tackwall/contract/tokens";

export type Scheme = keyof typeof PALETTES;
export type ColorName = keyof (typeof PALETTES)[Scheme];
export type Colors = Record<ColorName, string>;

export {
  AVATAR_SIZE,
  BORDER,
  FIXED_COLORS,
  ICON_SIZE,
  OPACITY,
  RADIUS,
  SIZE,
  SPACE,
  THUMBNAIL_RATIO,
  WIDE_FROM,
};
