import { setLiked } from "@/lib/api/shots";
import { writeAsMember } from "@/lib/auth/gate";
import { hapticTap } from "@/lib/device/haptics";

/** Likes or unlikes a shot for whoever is looking, by way of Sign-in if need be. */
export const chooseLike = (shotId: string, isLiked: boolean, onChosen?: () => void): void =>
  writeAsMember(() => {
    if (isLiked) hapticTap();
    onChosen?.();
    void setLiked(shotId, isLiked);
  });
