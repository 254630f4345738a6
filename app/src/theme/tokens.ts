import { PALETTES } from "@tackwall/contract/palette";

export type Scheme = keyof typeof PALETTES;
export type ColorName = keyof (typeof PALETTES)[Scheme];
export type Colors = Record<ColorName, string>;

/** Colours that lie on or under the work itself, and so don't follow the theme. */
export const FIXED_COLORS = {
  scrim: "rgba(15, 15, 16, 0.6)",
  mark: "rgba(15, 15, 16, 0.82)",
  onMark: "#ffffff",
  light: PALETTES.light.sunken,
  dark: PALETTES.dark.panel,
} as const;

export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;

export const RADIUS = { box: 3, round: 999 } as const;

export const BORDER = { rule: 1, control: 1.5, marker: 2 } as const;

export const SIZE = {
  touch: 44,
  chip: 32,
  caption: 40,
  miniature: 56,
  bar: 52,
  wideBar: 64,
  column: 600,
  dialog: 480,
  sidebar: 320,
  page: 1600,
} as const;

export const ICON_SIZE = { xs: 14, sm: 18, md: 22, lg: 32 } as const;

export const AVATAR_SIZE = { xs: 18, md: 40, lg: 68, xl: 96 } as const;

export const OPACITY = { hovered: 0.88, pressed: 0.65, disabled: 0.45 } as const;

export const WIDE_FROM = 860;

export const THUMBNAIL_RATIO = 4 / 3;
