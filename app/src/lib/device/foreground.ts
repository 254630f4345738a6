import { AppState } from "react-native";
import { create } from "zustand";

export const useForeground = create<{ isForeground: boolean }>(() => ({
  isForeground: AppState.currentState !== "background",
}));

AppState.addEventListener("change", (state) =>
  useForeground.setState({ isForeground: state !== "background" }),
);
