import type { PressableProps } from "react-native";

/** Says that a button is switched on. Browsers read the first prop, and phones the second. */
export const selectedProps = (
  isSelected: boolean,
): Pick<PressableProps, "accessibilityState"> & { "aria-pressed": boolean } => ({
  "aria-pressed": isSelected,
  accessibilityState: { selected: isSelected },
});
