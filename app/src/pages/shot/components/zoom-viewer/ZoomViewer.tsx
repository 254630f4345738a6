import { groundOf } from "@tackwall/contract/palette";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Media } from "@/lib/api/generated/types.gen";
import { Gestures } from "@/shared/ui/gestures/gestures";
import { Column } from "@/shared/ui/layout/Column";
import { Overlay } from "@/shared/ui/overlay/Overlay";
import { Picture } from "@/shared/ui/picture/Picture";
import { TopBar } from "@/shared/ui/screen/TopBar";
import { useColors } from "@/theme/scheme";
import { SIZE } from "@/theme/tokens";
import { useLayout } from "@/theme/useLayout";

const LEAST_MAX_SCALE = 4;
// Android refuses to draw a bitmap of over 100 MB.
const SHARP_PIXELS = 25_000_000;

export const ZoomViewer = ({
  media,
  label,
  onClose,
}: {
  media: Media;
  label: string;
  onClose: () => void;
}): ReactNode => {
  const { width, height } = useLayout();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [isSharp, setIsSharp] = useState(false);
  const frame = { width, height: height - top - bottom - SIZE.bar - SIZE.touch };
  const fit = Math.min(frame.width / media.width, frame.height / media.height);
  const stage = {
    frame,
    content: { width: media.width * fit, height: media.height * fit },
    maxScale: Math.max(LEAST_MAX_SCALE, 1 / fit),
  };

  return (
    <Overlay label={label} onClose={onClose}>
      <Column
        isGrowing
        style={{
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
          backgroundColor: useColors().page,
        }}
      >
        <TopBar exit="close" onExit={onClose} />
        <Gestures.PanZoom stage={stage} label={label}>
          <View style={[StyleSheet.absoluteFill, { backgroundColor: groundOf(media) }]} />
          {!isSharp && <Picture uri={media.lightUrl ?? media.url} />}
          <Picture
            isMain
            uri={media.url}
            isZoomable={media.width * media.height <= SHARP_PIXELS}
            onDisplay={() => setIsSharp(true)}
          />
        </Gestures.PanZoom>
      </Column>
    </Overlay>
  );
};
