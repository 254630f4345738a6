import { MEGABYTE } from "@tackwall/contract/limits";
import { MEDIA_RULES } from "@tackwall/contract/media-rules";
import type { ReactNode } from "react";
import { View } from "react-native";
import { type Draft, startDraft, useDrafts } from "@/lib/drafts/drafts";
import { replaceDraftFile } from "@/lib/drafts/publisher";
import { t } from "@/lib/i18n/translate";
import { hasCamera } from "@/lib/media/picker";
import { useDroppedFiles } from "@/lib/media/useDroppedFiles";
import { StepFrame } from "@/pages/upload/components/step-frame/StepFrame";
import { usePicker } from "@/shared/hooks/usePicker";
import { PickerProblem } from "@/shared/picker-problem/PickerProblem";
import { DraftRow } from "@/shared/shot/pending-row/DraftRow";
import { Button } from "@/shared/ui/button/Button";
import { Row } from "@/shared/ui/layout/Row";
import { Section } from "@/shared/ui/layout/Section";
import { Notice } from "@/shared/ui/notice/Notice";
import { themedStyles } from "@/theme/scheme";
import { BORDER, RADIUS } from "@/theme/tokens";

type Props = {
  draft: Draft | undefined;
  onPicked: (draftId: string) => void;
  onResume: (draftId: string) => void;
};

export const PickStep = ({ draft, onPicked, onResume }: Props): ReactNode => {
  const styles = useStyles();
  const drafts = useDrafts();
  const picker = usePicker("shot", async (file) => {
    if (draft) await replaceDraftFile(draft, file);
    onPicked(draft?.id ?? (await startDraft(file)));
  });
  const drop = useDroppedFiles(picker.run);
  const { maxBytes, minWidth, minHeight, maxSeconds } = MEDIA_RULES;

  return (
    <StepFrame
      step={1}
      footer={draft && <Button label={t("upload.keepFile")} onPress={() => onPicked(draft.id)} />}
    >
      {!draft && drafts.length > 0 && (
        <Section title={t("upload.unfinished")}>
          {drafts.map((other) => (
            <DraftRow key={other.id} draft={other} onOpen={() => onResume(other.id)} />
          ))}
        </Section>
      )}
      <PickerProblem picker={picker} />
      <View style={[styles.zone, drop === "hovering" && styles.hovering]}>
        <Notice
          icon="imagePlus"
          title={
            drop === "unsupported" || hasCamera() ? t("upload.prompt") : t("upload.dropPrompt")
          }
          message={t("upload.rules", {
            imageMb: maxBytes.image / MEGABYTE,
            minWidth,
            minHeight,
            maxSeconds,
          })}
          action={{
            look: "primary",
            label: picker.isBusy ? t("upload.preparing") : t("upload.fromLibrary"),
            isBusy: picker.isBusy,
            onPress: () => picker.pick("library"),
          }}
        />
      </View>
      {hasCamera() && (
        <Row>
          <Button
            isGrowing
            icon="camera"
            label={t("upload.takePhoto")}
            onPress={() => picker.pick("camera")}
          />
          <Button
            isGrowing
            icon="video"
            label={t("upload.film")}
            onPress={() => picker.pick("camcorder")}
          />
        </Row>
      )}
    </StepFrame>
  );
};

const useStyles = themedStyles((colors) => ({
  zone: {
    borderWidth: BORDER.control,
    borderStyle: "dashed",
    borderColor: colors.fieldBorder,
    borderRadius: RADIUS.box,
  },
  hovering: { borderColor: colors.accent, borderStyle: "solid" },
}));
