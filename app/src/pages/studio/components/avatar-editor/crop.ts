import { MEDIA_RULES } from "@tackwall/contract/media-rules";
import type { AvatarCrop } from "@/lib/api/generated/types.gen";
import type { Size, Stage, Zoom } from "@/shared/ui/gestures/zoom";

const MAX_SCALE = 5;

/** Lays a picture out to cover a square frame. */
export const cropStage = (picture: Size, side: number): Stage => {
  const shorter = Math.min(picture.width, picture.height);
  return {
    frame: { width: side, height: side },
    content: { width: (picture.width * side) / shorter, height: (picture.height * side) / shorter },
    maxScale: Math.max(1, Math.min(MAX_SCALE, shorter / MEDIA_RULES.minAvatarSide)),
  };
};

/** The square of the picture's own pixels that the frame shows. */
export const cropOf = (picture: Size, side: number, { scale, x, y }: Zoom): AvatarCrop => {
  const size = Math.round(Math.min(picture.width, picture.height) / scale);
  const start = (length: number, offset: number): number =>
    Math.min(length - size, Math.max(0, Math.round((length - size) / 2 - (offset * size) / side)));
  return { left: start(picture.width, x), top: start(picture.height, y), size };
};
