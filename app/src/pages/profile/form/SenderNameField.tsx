import { FIELDS } from "@tackwall/contract/fields";
import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import type { EnquiryValues } from "@/lib/drafts/enquiry-draft";
import { t } from "@/lib/i18n/translate";
import { TextField } from "@/shared/ui/field/TextField";

export const SenderNameField = ({ control }: { control: Control<EnquiryValues> }): ReactNode => (
  <TextField
    control={control}
    name="name"
    rule={FIELDS.displayName}
    label={t("enquiry.yourName")}
    autoComplete="name"
  />
);
