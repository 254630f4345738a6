import { applicationId } from "expo-application";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { openSettings } from "expo-linking";
import { Platform } from "react-native";

export const openAppSettings = (): Promise<unknown> =>
  Platform.OS === "android"
    ? startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
        data: `package:${applicationId}`,
      })
    : openSettings();
