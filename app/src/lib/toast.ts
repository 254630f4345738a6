import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

const VISIBLE_MS = 4000;

export const useToast = create<{ message?: string }>(() => ({}));

let timer: ReturnType<typeof setTimeout> | undefined;

export const showToast = (message: string): void => {
  clearTimeout(timer);
  useToast.setState({ message });
  AccessibilityInfo.announceForAccessibility(message);
  timer = setTimeout(() => useToast.setState({ message: undefined }), VISIBLE_MS);
};
