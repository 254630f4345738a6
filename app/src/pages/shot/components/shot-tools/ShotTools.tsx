import { type ReactNode, useState } from "react";
import { Deferred } from "@/deferred/deferred";
import type { ShotSummary } from "@/lib/api/generated/types.gen";
import { deleteShot } from "@/lib/api/shots";
import { writeAsMember } from "@/lib/auth/gate";
import { useIsMe } from "@/lib/auth/session";
import { t } from "@/lib/i18n/translate";
import { goBack } from "@/lib/navigation/go";
import { showToast } from "@/lib/toast";
import { useWrite } from "@/shared/hooks/useAction";
import { IconButton } from "@/shared/ui/button/IconButton";
import { ConfirmSheet } from "@/shared/ui/sheet/ConfirmSheet";

/** The top bar's end: Edit and Delete for the owner, Report for anyone else. */
export const ShotTools = ({ shot: { id, owner } }: { shot: ShotSummary }): ReactNode => {
  const isMine = useIsMe(owner.id);
  const [sheet, setSheet] = useState<"delete" | "report">();
  const close = (): void => setSheet(undefined);
  const remove = useWrite(async () => {
    await deleteShot(id);
    close();
    goBack();
    showToast(t("shot.deleted"));
  });

  return (
    <>
      {isMine ? (
        <>
          <IconButton icon="pencil" label={t("shot.edit")} href={`/shots/${id}/edit`} />
          <IconButton icon="trash" label={t("shot.delete")} onPress={() => setSheet("delete")} />
        </>
      ) : (
        <IconButton
          icon="flag"
          label={t("safety.report_shot")}
          onPress={() => writeAsMember(() => setSheet("report"))}
        />
      )}
      {sheet === "report" && <Deferred.ReportSheet target={{ kind: "shot", id }} onClose={close} />}
      {sheet === "delete" && (
        <ConfirmSheet
          title={t("shot.deleteTitle")}
          message={t("shot.deleteMessage")}
          confirmLabel={t("common.delete")}
          action={remove}
          onClose={close}
        />
      )}
    </>
  );
};
