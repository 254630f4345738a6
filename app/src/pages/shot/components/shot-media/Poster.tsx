import { thumbnailAnchor } from "@tackwall/contract/media-rules";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { CardMedia } from "@/lib/api/generated/types.gen";

/** The card's thumbnail, laid over just the part of the picture that it was cut from. */
export const Poster = ({ card }: { card: CardMedia }): ReactNode => (
  <Image
    source={card.thumbUrl}
    contentFit="contain"
    contentPosition={thumbnailAnchor(card)}
    loading="eager"
    accessibilityLabel=""
    draggable={false}
    style={StyleSheet.absoluteFill}
  />
);
