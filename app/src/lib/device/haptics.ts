import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";

export const hapticTap = (): void => {
  // A device without a motor rejects, and nothing depends on the feedback.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
};
