import type { ReactNode } from "react";
import { t } from "@/lib/i18n/translate";
import { useAction } from "@/shared/hooks/useAction";
import { Notice } from "./Notice";

export const RetryNotice = ({ onRetry }: { onRetry: () => unknown }): ReactNode => {
  const retry = useAction(onRetry);
  return (
    <Notice
      icon="wifiOff"
      title={t("common.loadFailed")}
      message={t("common.checkConnection")}
      action={{ label: t("common.retry"), isBusy: retry.isBusy, onPress: () => retry.run() }}
    />
  );
};
