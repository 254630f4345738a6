import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { saveAvatar } from "@/lib/api/account";
import { t } from "@/lib/i18n/translate";
import type { MediaFile } from "@/lib/media/media-file";
import { useWrite } from "@/shared/hooks/useAction";
import { SubmitButton } from "@/shared/ui/button/SubmitButton";
import { Gestures } from "@/shared/ui/gestures/gestures";
import type { Zoom } from "@/shared/ui/gestures/zoom";
import { Picture } from "@/shared/ui/picture/Picture";
import { Sheet } from "@/shared/ui/sheet/Sheet";
import { FIXED_COLORS, RADIUS, SIZE } from "@/theme/tokens";
import { cropOf, cropStage } from "./crop";

const SIDE = 280;

export const CropSheet = ({
  file,
  onClose,
}: {
  file: MediaFile;
  onClose: () => void;
}): ReactNode => {
  const picture = { width: file.width ?? 1, height: file.height ?? 1 };
  const [zoom, setZoom] = useState<Zoom>();
  const save = useWrite(async () => {
    await saveAvatar(file, zoom && file.width ? cropOf(picture, SIDE, zoom) : undefined);
    onClose();
  });

  return (
    <Sheet
      title={t("studio.crop")}
      onClose={onClose}
      footer={
        <SubmitButton action={save} label={t("studio.usePhoto")} onPress={() => save.run()} />
      }
    >
      <View style={styles.stage}>
        <Gestures.PanZoom
          stage={cropStage(picture, SIDE)}
          label={t("studio.cropHint")}
          onRest={setZoom}
        >
          <Picture isZoomable uri={file.uri} />
        </Gestures.PanZoom>
        <View style={styles.mask}>
          <View style={styles.ring} />
        </View>
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  stage: { alignSelf: "center", width: SIDE, height: SIDE + SIZE.touch },
  mask: {
    position: "absolute",
    width: SIDE,
    height: SIDE,
    overflow: "hidden",
    pointerEvents: "none",
  },
  ring: {
    width: 2 * SIDE,
    height: 2 * SIDE,
    margin: -SIDE / 2,
    borderWidth: SIDE / 2,
    borderColor: FIXED_COLORS.scrim,
    borderRadius: RADIUS.round,
  },
});
