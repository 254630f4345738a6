import type { ReactNode } from "react";
import type { PublishedShot } from "@/lib/api/generated/types.gen";
import { formatDate } from "@/lib/dates";
import { counted } from "@/lib/i18n/translate";
import { searchPath } from "@/lib/navigation/go";
import { Chip } from "@/shared/ui/chip/Chip";
import { Row } from "@/shared/ui/layout/Row";
import { Text } from "@/shared/ui/text/Text";

export const ShotFacts = ({ shot }: { shot: PublishedShot }): ReactNode => (
  <>
    <Row isWrapping>
      {shot.tags.map((tag) => (
        <Chip key={tag} label={`#${tag}`} href={searchPath(tag)} />
      ))}
    </Row>
    <Text variant="mono" color="faint">
      {[
        formatDate(shot.publishedAt),
        counted("views", shot.viewsCount),
        counted("buckets", shot.bucketsCount),
      ].join(" · ")}
    </Text>
  </>
);
