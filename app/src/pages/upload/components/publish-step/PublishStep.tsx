import type { ReactNode } from "react";
import { writeAsMember } from "@/lib/auth/gate";
import type { Draft } from "@/lib/drafts/drafts";
import {
  cancelPublishing,
  discardDraft,
  type Progress,
  publishDraft,
} from "@/lib/drafts/publisher";
import { t } from "@/lib/i18n/translate";
import { goBack } from "@/lib/navigation/go";
import { FileSummary } from "@/pages/upload/components/file-summary/FileSummary";
import { StepFrame } from "@/pages/upload/components/step-frame/StepFrame";
import { useAction } from "@/shared/hooks/useAction";
import { DiscardButton } from "@/shared/shot/pending-row/DiscardButton";
import { progressNote } from "@/shared/shot/pending-row/DraftRow";
import { Button } from "@/shared/ui/button/Button";
import { Problem } from "@/shared/ui/field/Problem";
import { Column } from "@/shared/ui/layout/Column";
import { Row } from "@/shared/ui/layout/Row";
import { ProgressBar } from "@/shared/ui/progress-bar/ProgressBar";
import { Text } from "@/shared/ui/text/Text";

type Props = { draft: Draft; progress: Progress | undefined; onChangeFile: () => void };

// No footer: a second tap on Publish must not land on Cancel.
export const PublishStep = ({ draft, progress, onChangeFile }: Props): ReactNode => {
  const discard = useAction(() => discardDraft(draft));
  return (
    <StepFrame step={4}>
      <FileSummary draft={draft} />
      <Text variant="display" numberOfLines={2}>
        {draft.details.title}
      </Text>
      {progress ? (
        <>
          <Column gap="sm">
            <ProgressBar label={t("upload.progress")} fraction={progress.fraction} />
            <Text variant="mono" color="faint">
              {progressNote(progress)}
            </Text>
          </Column>
          <Text color="soft">{t("upload.carriesOn")}</Text>
          <Row>
            <Button
              isGrowing
              label={t("upload.cancel")}
              onPress={() => cancelPublishing(draft.id)}
            />
            <Button isGrowing label={t("upload.keepBrowsing")} onPress={goBack} />
          </Row>
        </>
      ) : (
        <>
          <Problem message={draft.failure} />
          <Button
            look="primary"
            label={t("common.retry")}
            onPress={() => writeAsMember(() => publishDraft(draft.id))}
          />
          <Row>
            <Button
              isGrowing
              label={t("upload.editDetails")}
              onPress={() => cancelPublishing(draft.id)}
            />
            <Button isGrowing label={t("upload.changeFile")} onPress={onChangeFile} />
          </Row>
          <DiscardButton action={discard} hasLabel />
        </>
      )}
    </StepFrame>
  );
};
