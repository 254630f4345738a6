import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { PublishedShot } from "@/lib/api/generated/types.gen";
import { formatDate } from "@/lib/dates";
import { counted } from "@/lib/i18n/translate";
import { searchPath } from "@/lib/navigation/go";
import { Chip } from "@/shared/ui/chip/Chip";
import { Column } from "@/shared/ui/layout/Column";
import { Row } from "@/shared/ui/layout/Row";
import { Text } from "@/shared/ui/text/Text";
import { SPACE } from "@/theme/tokens";

export const ShotStory = ({ shot }: { shot: PublishedShot }): ReactNode => (
  <Column gap="xs" style={styles.story}>
    {shot.description !== "" && (
      <Text color="soft" selectable>
        {shot.description}
      </Text>
    )}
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
  </Column>
);

const styles = StyleSheet.create({ story: { paddingVertical: SPACE.xs } });
