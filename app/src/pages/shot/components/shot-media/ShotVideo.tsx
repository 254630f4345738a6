import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Deferred } from "@/deferred/deferred";
import type { CardMedia } from "@/lib/api/generated/types.gen";
import { t } from "@/lib/i18n/translate";
import { Mark } from "@/shared/shot/mark/Mark";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { SPACE } from "@/theme/tokens";
import { Poster } from "./Poster";

export const ShotVideo = ({
  card,
  url,
  label,
  isInView,
}: {
  card: CardMedia;
  url?: string;
  label: string;
  isInView: boolean;
}): ReactNode => {
  const [isMuted, setIsMuted] = useState(true);
  return (
    <Touchable
      aria-label={isMuted ? t("shot.unmute", { label }) : t("shot.mute", { label })}
      onPress={() => setIsMuted(!isMuted)}
      style={styles.video}
    >
      <Poster card={card} />
      {url !== undefined && (
        <Deferred.LoopingVideo uri={url} fit="contain" isPlaying={isInView} isMuted={isMuted} />
      )}
      <Mark icon={isMuted ? "muted" : "sound"} style={styles.sound} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  video: { flex: 1, opacity: 1 },
  sound: { right: 0, bottom: 0, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.sm },
});
