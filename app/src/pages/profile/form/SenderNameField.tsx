import { FIELDS } from "@tackwall/contract/fields";
import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { t } from "@/lib/i18n/translate";
import type { EnquiryValues } from "@/pages/profile/hooks/useEnquiry";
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
