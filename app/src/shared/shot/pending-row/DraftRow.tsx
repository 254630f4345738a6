import type { ReactNode } from "react";
import { writeAsMember } from "@/lib/auth/gate";
import type { Draft } from "@/lib/drafts/drafts";
import {
  cancelPublishing,
  discardDraft,
  type Progress,
  publishDraft,
  useProgress,
} from "@/lib/drafts/publisher";
import { t } from "@/lib/i18n/translate";
import { useAction } from "@/shared/hooks/useAction";
import { DraftPicture } from "@/shared/shot/draft-picture/DraftPicture";
import { Button } from "@/shared/ui/button/Button";
import { IconButton } from "@/shared/ui/button/IconButton";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { DiscardButton } from "./DiscardButton";
import { PendingRow } from "./PendingRow";

export const progressNote = ({ stage, fraction }: Progress): string =>
  stage === "uploading" ? `${Math.round(fraction * 100)}%` : t("upload.processing");

export const DraftRow = ({ draft, onOpen }: { draft: Draft; onOpen: () => void }): ReactNode => {
  const progress = useProgress(draft.id);
  const discard = useAction(() => discardDraft(draft));
  const title = draft.details.title.trim() || t("upload.untitled");
  const picture = (
    <Touchable aria-label={t("upload.openDraft", { title })} onPress={onOpen}>
      <DraftPicture draft={draft} />
    </Touchable>
  );

  if (progress) {
    return (
      <PendingRow
        picture={picture}
        title={title}
        fraction={progress.fraction}
        note={progressNote(progress)}
      >
        <IconButton
          icon="close"
          label={t("upload.cancel")}
          onPress={() => cancelPublishing(draft.id)}
        />
      </PendingRow>
    );
  }
  return (
    <PendingRow picture={picture} title={title} note={t("upload.draft")} problem={draft.failure}>
      {draft.failure ? (
        <Button
          look="plain"
          label={t("common.retry")}
          onPress={() => writeAsMember(() => publishDraft(draft.id))}
        />
      ) : (
        <Button look="plain" label={t("common.continue")} onPress={onOpen} />
      )}
      <DiscardButton action={discard} />
    </PendingRow>
  );
};
