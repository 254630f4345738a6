import type { ReactNode } from "react";
import type { Draft } from "@/lib/drafts/drafts";
import { t } from "@/lib/i18n/translate";
import { FileSummary } from "@/pages/upload/components/file-summary/FileSummary";
import { StepFrame } from "@/pages/upload/components/step-frame/StepFrame";
import { DraftPicture } from "@/shared/shot/draft-picture/DraftPicture";
import { Button } from "@/shared/ui/button/Button";
import { Section } from "@/shared/ui/layout/Section";

export const PreviewStep = ({
  draft,
  onBack,
  onNext,
}: {
  draft: Draft;
  onBack: () => void;
  onNext: () => void;
}): ReactNode => (
  <StepFrame
    step={2}
    onBack={onBack}
    footer={<Button look="primary" label={t("common.next")} onPress={onNext} />}
  >
    <Section title={t("upload.whole")}>
      <DraftPicture draft={draft} isWhole />
    </Section>
    <Section title={t("upload.thumbnail")}>
      <FileSummary draft={draft} />
    </Section>
  </StepFrame>
);
