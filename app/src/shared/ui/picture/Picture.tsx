import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

export type PictureProps = {
  uri: string;
  /** Left out for a picture that says nothing beyond the text around it. */
  label?: string;
  fit?: "cover" | "contain";
  anchor?: "center" | "top";
  /** What the screen is about, so it loads before the others. */
  isMain?: boolean;
  /** Phones then keep all of its pixels, and not just those that its frame needs. */
  isZoomable?: boolean;
  onDisplay?: () => void;
};

/** Fills its parent. */
export const Picture = ({
  uri,
  label = "",
  fit,
  anchor,
  isMain,
  isZoomable,
  onDisplay,
}: PictureProps): ReactNode => (
  <Image
    source={uri}
    recyclingKey={uri}
    accessibilityLabel={label}
    contentFit={fit}
    contentPosition={anchor}
    priority={isMain ? "high" : "normal"}
    allowDownscaling={!isZoomable}
    onDisplay={onDisplay}
    style={StyleSheet.absoluteFill}
  />
);
