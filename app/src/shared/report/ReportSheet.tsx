import { FIELDS } from "@tackwall/contract/fields";
import { REPORT_REASONS } from "@tackwall/contract/vocabulary";
import type { ReactNode } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import type { NewReport } from "@/lib/api/generated/types.gen";
import { type ReportTarget, sendReport } from "@/lib/api/safety";
import { t } from "@/lib/i18n/translate";
import { showToast } from "@/lib/toast";
import { useWrite } from "@/shared/hooks/useAction";
import { SubmitButton } from "@/shared/ui/button/SubmitButton";
import { ChipChoice } from "@/shared/ui/chip/ChipChoice";
import { FieldFrame } from "@/shared/ui/field/FieldFrame";
import { submitWith } from "@/shared/ui/field/submit-with";
import { TextField } from "@/shared/ui/field/TextField";
import { Sheet } from "@/shared/ui/sheet/Sheet";

export const ReportSheet = ({
  target,
  onClose,
}: {
  target: ReportTarget;
  onClose: () => void;
}): ReactNode => {
  const { control, handleSubmit } = useForm<Required<NewReport>>({ defaultValues: { note: "" } });
  const { field: reason, fieldState } = useController({
    control,
    name: "reason",
    rules: { required: t("safety.chooseReason") },
  });
  const send = useWrite(async (report: NewReport) => {
    await sendReport(target, report);
    onClose();
    showToast(t("safety.reported"));
  });

  return (
    <Sheet
      title={t(`safety.report_${target.kind}`)}
      onClose={onClose}
      holdsText={useWatch({ control, name: "note" }) !== ""}
      footer={
        <SubmitButton
          action={send}
          label={t("safety.sendReport")}
          onPress={submitWith(handleSubmit, send.run)}
        />
      }
    >
      <FieldFrame label={t("safety.reason")} error={fieldState.error?.message}>
        <ChipChoice
          label={t("safety.reason")}
          options={REPORT_REASONS}
          labelOf={(option) => t(`safety.reason_${option}`)}
          value={reason.value}
          onChange={reason.onChange}
        />
      </FieldFrame>
      <TextField
        control={control}
        name="note"
        rule={FIELDS.reportNote}
        label={t("safety.note")}
        hint={t("safety.noteHint")}
        multiline
      />
    </Sheet>
  );
};
