import { Appearance } from "react-native";
import type { ThemeChoice } from "@/lib/storage/settings";
import type { Scheme } from "./tokens";

export type ChosenTheme = { choice: ThemeChoice; scheme: Scheme };

/** Keyboards, pickers and system bars take the app's theme. */
export const themeSystemControls = ({ choice }: ChosenTheme): void =>
  Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);
