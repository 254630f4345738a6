import { CATEGORY_LABELS, type Category, oneOf } from "@tackwall/contract/vocabulary";
import type { ReactNode } from "react";
import { t } from "@/lib/i18n/translate";
import { ChipChoice } from "@/shared/ui/chip/ChipChoice";

type Props = {
  categories: readonly Category[];
  value: Category | undefined;
  onChange: (category: Category | undefined) => void;
  gutter: number;
};

export const CategoryFilter = ({ categories, value, onChange, gutter }: Props): ReactNode => (
  <ChipChoice
    label={t("shot.category")}
    options={["all", ...categories] as const}
    labelOf={(option) => (option === "all" ? t("common.all") : CATEGORY_LABELS[option])}
    value={value ?? "all"}
    onChange={(option) => onChange(oneOf(categories, option))}
    gutter={gutter}
  />
);
