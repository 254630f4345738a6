import type { ReactNode } from "react";
import { t } from "@/lib/i18n/translate";
import { Column, type ColumnProps } from "@/shared/ui/layout/Column";

export const Skeleton = (props: ColumnProps): ReactNode => (
  <Column accessible role="progressbar" aria-label={t("common.loading")} gap="lg" {...props} />
);
