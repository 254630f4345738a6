import type { ReactNode } from "react";
import { t } from "@/lib/i18n/translate";
import { NotFound } from "@/shared/navigation/NotFound";

export default (): ReactNode => (
  <NotFound title={t("common.noPage")} message={t("common.checkLink")} />
);
