import type { TextStyle } from "react-native";
import { fontFamily } from "./fonts";

const heading = {
  fontFamily: fontFamily("Archivo_800ExtraBold"),
  textTransform: "uppercase",
} as const;
const regular = { fontFamily: fontFamily("HankenGrotesk_400Regular") };
const bold = { fontFamily: fontFamily("HankenGrotesk_700Bold") };
const mono = { fontFamily: fontFamily("SpaceMono_400Regular") };

export const TYPOGRAPHY = {
  hero: { ...heading, fontSize: 32, lineHeight: 36, letterSpacing: -0.6 },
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
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
