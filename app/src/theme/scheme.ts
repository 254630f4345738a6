import { PALETTES } from "@tackwall/contract/palette";
import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import type { Colors, Scheme } from "./tokens";

export const SchemeContext = createContext<Scheme>("dark");

export const useColors = (): Colors => PALETTES[use(SchemeContext)];

/** Makes a hook that gives these styles in the current theme's colours. */
export const themedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): (() => Styles) => {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return () => {
    const scheme = use(SchemeContext);
    sheets[scheme] ??= StyleSheet.create(describe(PALETTES[scheme]));
    return sheets[scheme];
  };
};
