import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Problem } from "@/shared/ui/field/Problem";
import { Column } from "@/shared/ui/layout/Column";
import { Panel } from "@/shared/ui/layout/Panel";
import { Row } from "@/shared/ui/layout/Row";
import { ProgressBar } from "@/shared/ui/progress-bar/ProgressBar";
import { Text } from "@/shared/ui/text/Text";
import { SIZE, SPACE } from "@/theme/tokens";

type Props = PropsWithChildren<{
  picture: ReactNode;
  title: string;
  note?: string;
  fraction?: number;
  problem?: string;
}>;

/** A shot that isn't public yet, with what can be done about it. */
export const PendingRow = ({
  picture,
  title,
  note,
  fraction,
  problem,
  children,
}: Props): ReactNode => (
  <Panel role="group" aria-label={title} style={styles.panel}>
    <View style={styles.picture}>{picture}</View>
    <Column isGrowing gap="xxs">
      <Row isSpread>
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
        {fraction !== undefined && (
          <Text variant="mono" color="faint" style={styles.figure}>
            {note}
          </Text>
        )}
      </Row>
      {fraction !== undefined && <ProgressBar label={title} fraction={fraction} />}
      {fraction === undefined && !problem && (
        <Text variant="mono" color="faint">
          {note}
        </Text>
      )}
      <Problem message={problem} />
    </Column>
    {children}
  </Panel>
);

const styles = StyleSheet.create({
  panel: { flexDirection: "row", alignItems: "center", padding: SPACE.sm, paddingRight: 0 },
  picture: { width: SIZE.miniature, marginRight: SPACE.md },
  figure: { flexShrink: 0 },
});
