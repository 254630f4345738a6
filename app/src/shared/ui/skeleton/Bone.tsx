import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { useColors } from "@/theme/scheme";
import { RADIUS } from "@/theme/tokens";

type Props = Pick<ViewStyle, "width" | "height" | "aspectRatio"> & { isRound?: boolean };

/** A blank shape that holds the place of content on its way. */
export const Bone = ({ isRound, ...shape }: Props): ReactNode => (
  <View
    style={{
      ...shape,
      backgroundColor: useColors().sunken,
      borderRadius: isRound ? RADIUS.round : RADIUS.box,
    }}
  />
);
