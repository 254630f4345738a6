import { PALETTES } from "@tackwall/contract/palette";
import { NavigationBar } from "expo-navigation-bar";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type PropsWithChildren, type ReactNode, useLayoutEffect } from "react";
import { useColorScheme } from "react-native";
import { useSettings } from "@/lib/storage/settings";
import { SchemeContext } from "./scheme";
import { themeSystemControls } from "./system-controls";

export const AppTheme = ({ children }: PropsWithChildren): ReactNode => {
  const choice = useSettings((settings) => settings.theme);
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = choice === "system" ? system : choice;
  const { page } = PALETTES[scheme];
  const base = scheme === "dark" ? DarkTheme : DefaultTheme;

  useLayoutEffect(() => {
    themeSystemControls({ choice, scheme });
    void setBackgroundColorAsync(page);
  }, [choice, scheme, page]);

  return (
    <SchemeContext value={scheme}>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: page } }}>
        <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        <NavigationBar style="auto" />
        {children}
      </ThemeProvider>
    </SchemeContext>
  );
};
