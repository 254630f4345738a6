import { TYPE_SCALE } from "@tackwall/contract/tokens";
import type { TextStyle } from "react-native";
import { fontFamily } from "./fonts";

export type TextVariant = keyof typeof TYPE_SCALE;

export const TYPOGRAPHY = Object.fromEntries(
  Object.entries(TYPE_SCALE).map(([variant, style]) => [
    variant,
    { ...style, fontFamily: fontFamily(style.fontFamily) },
  ]),
) as Record<TextVariant, TextStyle>;
