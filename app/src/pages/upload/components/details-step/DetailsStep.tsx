import { type ReactNode, useEffect } from "react";
import { useForm } from "react-hook-form";
import { writeAsMember } from "@/lib/auth/gate";
import { changeDraft, type Draft, type DraftDetails } from "@/lib/drafts/drafts";
import { publishDraft } from "@/lib/drafts/publisher";
import { t } from "@/lib/i18n/translate";
import { FileSummary } from "@/pages/upload/components/file-summary/FileSummary";
import { StepFrame } from "@/pages/upload/components/step-frame/StepFrame";
import { ShotFields } from "@/shared/shot/shot-fields/ShotFields";
import { Button } from "@/shared/ui/button/Button";
import { submitWith } from "@/shared/ui/field/submit-with";

export const DetailsStep = ({ draft, onBack }: { draft: Draft; onBack: () => void }): ReactNode => {
  const { id } = draft;
  const { control, handleSubmit, subscribe } = useForm<DraftDetails>({
    defaultValues: draft.details,
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => changeDraft(id, { details: { ...values } }),
      }),
    [subscribe, id],
  );
  const publish = submitWith(handleSubmit, () => writeAsMember(() => publishDraft(id)));

  return (
    <StepFrame
      step={3}
      onBack={onBack}
      footer={<Button look="primary" label={t("upload.publish")} onPress={publish} />}
    >
      <FileSummary draft={draft} />
      <ShotFields control={control} />
    </StepFrame>
  );
};
