import { asMember } from "@/lib/auth/gate";
import { t } from "@/lib/i18n/translate";
import { goTo } from "@/lib/navigation/go";
import type { ButtonProps } from "@/shared/ui/button/Button";

/** The next step of an empty state that a shot would fill. */
export const uploadAction = (): ButtonProps => ({
  look: "primary",
  icon: "plus",
  label: t("upload.invite"),
  onPress: () => asMember(() => goTo("/upload")),
});
