import { router } from "expo-router";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { type ReactNode, useEffect } from "react";
import { t } from "@/lib/i18n/translate";
import { Notice } from "@/shared/ui/notice/Notice";
import { ColumnScreen } from "@/shared/ui/screen/ColumnScreen";

/** Where a provider's popup ends. It hands its result to the window that opened it, which closes it. */
export const ProviderReturnScreen = (): ReactNode => {
  useEffect(() => {
    if (maybeCompleteAuthSession().type !== "success") router.replace("/sign-in");
  }, []);
  return (
    <ColumnScreen title={t("auth.signingIn")} exit="none">
      <Notice icon="check" title={t("auth.closeWindow")} />
    </ColumnScreen>
  );
};
