import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Deferred } from "@/deferred/deferred";
import type { PublishedShot } from "@/lib/api/generated/types.gen";
import { Column } from "@/shared/ui/layout/Column";
import { Text } from "@/shared/ui/text/Text";
import { SPACE } from "@/theme/tokens";

export const ShotStory = ({ shot }: { shot: PublishedShot }): ReactNode => (
  <Column gap="xs" style={styles.story}>
    {shot.description !== "" && (
      <Text color="soft" selectable>
        {shot.description}
      </Text>
    )}
    <Deferred.ShotFacts shot={shot} />
  </Column>
);

const styles = StyleSheet.create({ story: { paddingVertical: SPACE.xs } });
