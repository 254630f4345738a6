import type { Backdrop } from "./vocabulary";

/** The colours, shared so that the server's first paint matches the app that takes it over. */
export const PALETTES = {
  dark: {
    page: "#0f0f10",
    panel: "#1a1a1c",
    sunken: "#242427",
    text: "#f3f1eb",
    soft: "#b7b4ab",
    faint: "#95928a",
    rule: "#333337",
    fieldBorder: "#6f6f75",
    accent: "#ff5630",
    onAccent: "#0f0f10",
    accentText: "#ff6a45",
    good: "#62d487",
    bad: "#ff8577",
  },
  light: {
    page: "#f9f7f2",
    panel: "#ffffff",
    sunken: "#eeebe3",
    text: "#161618",
    soft: "#4f4c46",
    faint: "#67645d",
    rule: "#dbd7cd",
    fieldBorder: "#85827a",
    accent: "#ff5630",
    onAccent: "#0f0f10",
    accentText: "#bd3009",
    good: "#14703a",
    bad: "#b3261e",
  },
} as const;

/** Colours that lie on or under the work itself, and so don't follow the theme. */
export const FIXED_COLORS = {
  scrim: "rgba(15, 15, 16, 0.6)",
  mark: "rgba(15, 15, 16, 0.82)",
  onMark: "#ffffff",
  light: PALETTES.light.sunken,
  dark: PALETTES.dark.panel,
} as const;

/** What lies behind a picture: its own colour while it loads, or the ground that transparent work needs. */
export const groundOf = ({
  backdrop,
  color,
}: {
  backdrop: Backdrop | null;
  color: string;
}): string => (backdrop ? FIXED_COLORS[backdrop] : color);

/** Where the app keeps `{state: {theme}}`. The server's HTML reads it before its first paint. */
export const SETTINGS_STORAGE_KEY = "tackwall.settings";
