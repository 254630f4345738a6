import { formatDuration } from "@tackwall/contract/format";
import { MEGABYTE } from "@tackwall/contract/limits";
import type { ReactNode } from "react";
import { type Draft, FILE_EXTENSIONS } from "@/lib/drafts/drafts";
import { t } from "@/lib/i18n/translate";
import { DraftPicture } from "@/shared/shot/draft-picture/DraftPicture";
import { Row } from "@/shared/ui/layout/Row";
import { Text } from "@/shared/ui/text/Text";

const PICTURE_WIDTH = 140;

const formatSize = (bytes: number): string =>
  bytes < MEGABYTE ? `${Math.ceil(bytes / 1024)} kB` : `${(bytes / MEGABYTE).toFixed(1)} MB`;

export const FileSummary = ({ draft }: { draft: Draft }): ReactNode => {
  const { mime, width, height, durationSec, sizeBytes, wasCompressed } = draft.file;
  const facts = [
    FILE_EXTENSIONS[mime].toUpperCase(),
    width && height && `${width} × ${height}`,
    durationSec && formatDuration(durationSec),
    wasCompressed
      ? t("upload.compressedTo", { size: formatSize(sizeBytes) })
      : formatSize(sizeBytes),
  ];
  return (
    <Row gap="md">
      <DraftPicture draft={draft} width={PICTURE_WIDTH} />
      <Text variant="mono" color="faint">
        {facts.filter(Boolean).join("\n")}
      </Text>
    </Row>
  );
};
