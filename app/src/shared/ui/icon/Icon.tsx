import type { ReactNode } from "react";
import { View } from "react-native";
import { useColors } from "@/theme/scheme";
import { type ColorName, ICON_SIZE } from "@/theme/tokens";
import { ICONS, type IconName } from "./icons";

type Props = {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  color?: ColorName;
  isFilled?: boolean;
};

export const Icon = ({ name, size = "sm", color = "text", isFilled }: Props): ReactNode => {
  const Glyph = ICONS[name];
  const ink = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph size={ICON_SIZE[size]} color={ink} fill={isFilled ? ink : "none"} strokeWidth={1.8} />
    </View>
  );
};
