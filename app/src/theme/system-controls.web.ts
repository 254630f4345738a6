import { PALETTES } from "@tackwall/contract/palette";
import type { ChosenTheme } from "./system-controls";

export const themeSystemControls = ({ scheme }: ChosenTheme): void => {
  const { style } = document.documentElement;
  style.colorScheme = scheme;
  style.backgroundColor = PALETTES[scheme].page;
  style.setProperty("--focus", PALETTES[scheme].text);
};
