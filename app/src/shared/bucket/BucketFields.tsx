import { FIELDS } from "@tackwall/contract/fields";
import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import type { BucketDetails } from "@/lib/api/buckets";
import { t } from "@/lib/i18n/translate";
import { TextField } from "@/shared/ui/field/TextField";

export const BucketFields = ({
  control,
  onSubmit,
}: {
  control: Control<BucketDetails>;
  onSubmit: () => void;
}): ReactNode => (
  <>
    <TextField
      control={control}
      name="name"
      rule={FIELDS.bucketName}
      label={t("common.name")}
      autoFocus
      onSubmitEditing={onSubmit}
    />
    <TextField
      control={control}
      name="description"
      rule={FIELDS.bucketDescription}
      label={t("shot.description")}
      hint={t("bucket.isPublic")}
      multiline
    />
  </>
);
