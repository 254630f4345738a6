import { t } from "@/lib/i18n/translate";

export const missingProfile = (): { title: string; message: string } => ({
  title: t("profile.unavailable"),
  message: t("common.checkLink"),
});
