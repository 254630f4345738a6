import type { ReactNode } from "react";
import type { UnpublishedShot } from "@/lib/api/generated/types.gen";
import { deleteShot } from "@/lib/api/shots";
import { retryShot } from "@/lib/api/upload/publishing";
import { t } from "@/lib/i18n/translate";
import { useWrite } from "@/shared/hooks/useAction";
import { Button } from "@/shared/ui/button/Button";
import { Bone } from "@/shared/ui/skeleton/Bone";
import { THUMBNAIL_RATIO } from "@/theme/tokens";
import { DiscardButton } from "./DiscardButton";
import { PendingRow } from "./PendingRow";

/** A processing or failed shot whose draft isn't on this device. */
export const UnpublishedRow = ({
  shot: { id, title, status, failureReason },
}: {
  shot: UnpublishedShot;
}): ReactNode => {
  const retry = useWrite(() => retryShot(id));
  const remove = useWrite(() => deleteShot(id));
  return (
    <PendingRow
      picture={<Bone aspectRatio={THUMBNAIL_RATIO} />}
      title={title}
      note={t("upload.processing")}
      problem={retry.problem ?? failureReason ?? undefined}
    >
      {status === "failed" && (
        <Button
          look="plain"
          label={t("common.retry")}
          isBusy={retry.isBusy}
          onPress={() => retry.run()}
        />
      )}
      <DiscardButton action={remove} />
    </PendingRow>
  );
};
