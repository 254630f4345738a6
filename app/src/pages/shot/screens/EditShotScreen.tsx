import type { ReactNode } from "react";
import { useShot } from "@/lib/api/shots";
import { useIsMe } from "@/lib/auth/session";
import { t } from "@/lib/i18n/translate";
import { EditShotForm } from "@/pages/shot/form/EditShotForm";
import { missingShot } from "@/pages/shot/missing-shot";
import { NotFound } from "@/shared/navigation/NotFound";
import { Unloaded } from "@/shared/navigation/Unloaded";

export const EditShotScreen = ({ id }: { id: string }): ReactNode => {
  const shot = useShot(id);
  const isMine = useIsMe(shot.data?.ownerId);
  if (!shot.data) return <Unloaded remote={shot} title={t("shot.edit")} missing={missingShot()} />;
  return isMine ? (
    <EditShotForm shot={shot.data} />
  ) : (
    <NotFound title={t("shot.notYours")} message={t("shot.ownerEdits")} />
  );
};
