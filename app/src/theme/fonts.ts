import { Archivo_800ExtraBold } from "@expo-google-fonts/archivo/800ExtraBold";
import { HankenGrotesk_400Regular } from "@expo-google-fonts/hanken-grotesk/400Regular";
import { HankenGrotesk_700Bold } from "@expo-google-fonts/hanken-grotesk/700Bold";
import { SpaceMono_400Regular } from "@expo-google-fonts/space-mono/400Regular";
import { loadAsync } from "expo-font";

export const fontFamily = (name: string): string => name;

export const loadFonts = (): Promise<void> =>
  loadAsync({
    Archivo_800ExtraBold,
    HankenGrotesk_400Regular,
    HankenGrotesk_700Bold,
    SpaceMono_400Regular,
  });
