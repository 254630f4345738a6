import type { FieldValues, UseFormHandleSubmit } from "react-hook-form";
import { t } from "@/lib/i18n/translate";
import { showToast } from "@/lib/toast";

/** A button's handler for a form. The field at fault may be out of view, so a toast points to it. */
export const submitWith =
  <Values extends FieldValues>(
    handleSubmit: UseFormHandleSubmit<Values>,
    onValid: (values: Values) => unknown,
  ): (() => void) =>
  () =>
    void handleSubmit(
      (values) => onValid(values),
      () => showToast(t("common.checkFields")),
    )();
