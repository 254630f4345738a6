import { openURL } from "expo-linking";
import type { PressableProps } from "react-native";
import { t } from "@/lib/i18n/translate";
import { showToast } from "@/lib/toast";

export type OnPress = NonNullable<PressableProps["onPress"]>;

export const innerLinkProps = (_path: string, follow: OnPress): PressableProps => ({
  role: "link",
  onPress: follow,
});

export const outerLinkProps = (url: string): PressableProps => ({
  role: "link",
  onPress: () => openURL(url).catch(() => showToast(t("common.noAppForLink"))),
});

export const buttonProps = (onPress?: OnPress): PressableProps => ({ role: "button", onPress });
