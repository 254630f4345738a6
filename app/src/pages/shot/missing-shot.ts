import { t } from "@/lib/i18n/translate";

export const missingShot = (): { title: string; message: string } => ({
  title: t("shot.unavailable"),
  message: t("shot.unavailableWhy"),
});
