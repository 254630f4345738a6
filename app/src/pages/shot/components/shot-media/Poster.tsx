import { thumbnailAnchor } from "@tackwall/contract/media-rules";
import type { ReactNode } from "react";
import type { CardMedia } from "@/lib/api/generated/types.gen";
import { Picture } from "@/shared/ui/picture/Picture";

/** The card's thumbnail, laid over just the part of the picture that it was cut from. */
export const Poster = ({ card }: { card: CardMedia }): ReactNode => (
  <Picture isMain uri={card.thumbUrl} fit="contain" anchor={thumbnailAnchor(card)} />
);
