import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Deferred } from "@/deferred/deferred";
import type { CardMedia, Media } from "@/lib/api/generated/types.gen";
import { t } from "@/lib/i18n/translate";
import { Picture } from "@/shared/ui/picture/Picture";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { Poster } from "./Poster";

export const ShotPicture = ({
  card,
  media,
  label,
}: {
  card: CardMedia;
  media?: Media;
  label: string;
}): ReactNode => {
  const [isLoaded, setIsLoaded] = useState(false);
  const [isZooming, setIsZooming] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t("shot.zoomInto", { label })}
        onPress={() => setIsZooming(true)}
        onTouchStart={({ nativeEvent }) => nativeEvent.touches.length > 1 && setIsZooming(true)}
        style={styles.picture}
      >
        {!isLoaded && <Poster card={card} />}
        {media && (
          <Picture
            isMain
            uri={media.lightUrl ?? media.url}
            label={label}
            onDisplay={() => setIsLoaded(true)}
          />
        )}
      </Touchable>
      {isZooming && media && (
        <Deferred.ZoomViewer media={media} label={label} onClose={() => setIsZooming(false)} />
      )}
    </>
  );
};

// Dimming would misreport the work's colours. A swipe that began on the poster would end when that goes.
const styles = StyleSheet.create({ picture: { flex: 1, opacity: 1, pointerEvents: "box-only" } });
