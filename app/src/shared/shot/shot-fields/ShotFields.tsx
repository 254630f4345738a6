import { FIELDS } from "@tackwall/contract/fields";
import { CATEGORIES, CATEGORY_LABELS } from "@tackwall/contract/vocabulary";
import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import type { DraftDetails } from "@/lib/drafts/drafts";
import { t } from "@/lib/i18n/translate";
import { ChipChoice } from "@/shared/ui/chip/ChipChoice";
import { FieldFrame } from "@/shared/ui/field/FieldFrame";
import { ListField } from "@/shared/ui/field/ListField";
import { TextField } from "@/shared/ui/field/TextField";

/** A shot's details, for publishing and for editing. */
export const ShotFields = ({ control }: { control: Control<DraftDetails> }): ReactNode => {
  const { field: category, fieldState } = useController({
    control,
    name: "category",
    rules: { required: t("shot.chooseCategory") },
  });
  return (
    <>
      <TextField control={control} name="title" rule={FIELDS.title} label={t("shot.title")} />
      <TextField
        control={control}
        name="description"
        rule={FIELDS.description}
        label={t("shot.description")}
        multiline
      />
      <FieldFrame label={t("shot.category")} error={fieldState.error?.message}>
        <ChipChoice
          label={t("shot.category")}
          options={CATEGORIES}
          labelOf={(option) => CATEGORY_LABELS[option]}
          value={category.value}
          onChange={category.onChange}
        />
      </FieldFrame>
      <ListField
        control={control}
        name="tags"
        rule={FIELDS.tags}
        label={t("shot.tags")}
        hint={t("common.commaHint")}
        labelOf={(tag) => `#${tag}`}
        autoCapitalize="none"
      />
      <TextField
        control={control}
        name="altText"
        rule={FIELDS.altText}
        label={t("shot.altText")}
        hint={t("shot.altTextHint")}
      />
    </>
  );
};
