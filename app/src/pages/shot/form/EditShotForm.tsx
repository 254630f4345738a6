import { type ReactNode, useState } from "react";
import { useForm, useFormState } from "react-hook-form";
import type { Shot } from "@/lib/api/generated/types.gen";
import { saveShot } from "@/lib/api/shots";
import { changedFields } from "@/lib/changed-fields";
import type { DraftDetails } from "@/lib/drafts/drafts";
import { t } from "@/lib/i18n/translate";
import { useWrite } from "@/shared/hooks/useAction";
import { LeaveGuard } from "@/shared/navigation/LeaveGuard";
import { ShotFields } from "@/shared/shot/shot-fields/ShotFields";
import { SubmitButton } from "@/shared/ui/button/SubmitButton";
import { submitWith } from "@/shared/ui/field/submit-with";
import { ColumnScreen } from "@/shared/ui/screen/ColumnScreen";

export const EditShotForm = ({
  shot: { id, title, description, category, tags, altText },
}: {
  shot: Shot;
}): ReactNode => {
  const [opened] = useState({ title, description, category, tags, altText });
  const { control, handleSubmit } = useForm<DraftDetails>({ defaultValues: opened });
  const { isDirty } = useFormState({ control });
  const [isSaved, setIsSaved] = useState(false);
  const save = useWrite(async (details: DraftDetails) => {
    await saveShot(
      id,
      changedFields(opened, { ...details, category: details.category ?? category }),
    );
    setIsSaved(true);
  });

  return (
    <ColumnScreen
      title={t("shot.edit")}
      exit="close"
      footer={
        <SubmitButton
          action={save}
          label={t("common.save")}
          onPress={submitWith(handleSubmit, save.run)}
        />
      }
    >
      <ShotFields control={control} />
      <LeaveGuard hasChanges={isDirty} isSaved={isSaved} />
    </ColumnScreen>
  );
};
