import { type ReactNode, useState } from "react";
import { t } from "@/lib/i18n/translate";
import type { Action } from "@/shared/hooks/useAction";
import { Button } from "@/shared/ui/button/Button";
import { IconButton } from "@/shared/ui/button/IconButton";
import { ConfirmSheet } from "@/shared/ui/sheet/ConfirmSheet";

/** Deletes work that isn't published, after a question. */
export const DiscardButton = ({
  action,
  hasLabel,
}: {
  action: Action<[]>;
  hasLabel?: boolean;
}): ReactNode => {
  const [isAsking, setIsAsking] = useState(false);
  const button = {
    icon: "trash",
    label: t("common.delete"),
    onPress: () => setIsAsking(true),
  } as const;
  return (
    <>
      {hasLabel ? <Button look="quiet" {...button} /> : <IconButton {...button} />}
      {isAsking && (
        <ConfirmSheet
          title={t("upload.discardTitle")}
          message={t("upload.discardMessage")}
          confirmLabel={button.label}
          action={action}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
};
