// Shared so that the server's first paint matches the app that takes it over.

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

/** A grid has one column for each of these widths that it reaches. */
export const COLUMN_STEPS = [0, 0, 560, 960, 1440];

export const CARD_GAP = { narrow: SPACE.sm + SPACE.xxs, wide: SPACE.lg } as const;

export const SHOT_LAYOUT = { infoWidth: 380, shareOfWindow: 0.78 } as const;

const heading = {
  fontFamily: "Archivo_800ExtraBold",
  textTransform: "uppercase",
} as const;
const regular = { fontFamily: "HankenGrotesk_400Regular" };
const bold = { fontFamily: "HankenGrotesk_700Bold" };
const mono = { fontFamily: "SpaceMono_400Regular" };

export const TYPE_SCALE = {
  hero: { ...heading, fontSize: 32, lineHeight: 36, letterSpacing: -0.2 },
  display: { ...heading, fontSize: 24, lineHeight: 28, letterSpacing: -0.4 },
  title: { ...heading, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { ...regular, fontSize: 15, lineHeight: 21 },
  strong: { ...bold, fontSize: 15, lineHeight: 21 },
  // Safari zooms the page when a field's text is under 16 px.
  input: { ...regular, fontSize: 16 },
  small: { ...regular, fontSize: 13, lineHeight: 18 },
  caption: { ...bold, fontSize: 13, lineHeight: 18 },
  mono: { ...mono, fontSize: 12, lineHeight: 18 },
  tiny: { ...mono, fontSize: 11, lineHeight: 16 },
  label: { ...mono, fontSize: 11, lineHeight: 16, letterSpacing: 0.6, textTransform: "uppercase" },
} as const;

/** A tap on a card opens it once no second tap has followed for this long. */
export const DOUBLE_TAP_MS = 250;

export const BURST_MS = 700;
