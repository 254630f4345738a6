import { SETTINGS_STORAGE_KEY } from "@tackwall/contract/palette";
import type { PushPrefs } from "@/lib/push/push-gateway";
import { deviceStore } from "./device-store";

export const THEME_CHOICES = ["system", "light", "dark"] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

type Settings = PushPrefs & { theme: ThemeChoice; recentQueries: string[] };

export const useSettings = deviceStore<Settings>(SETTINGS_STORAGE_KEY, {
  theme: "system",
  recentQueries: [],
  pushEnabled: false,
  pushLike: true,
  pushFollow: true,
});
