import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import type { Designer } from "@/lib/api/generated/types.gen";
import { t } from "@/lib/i18n/translate";
import { DesignerRow } from "@/shared/designer/designer-row/DesignerRow";
import { Column } from "@/shared/ui/layout/Column";
import { Panel } from "@/shared/ui/layout/Panel";
import { Text } from "@/shared/ui/text/Text";
import { SPACE } from "@/theme/tokens";
import { useLayout } from "@/theme/useLayout";

const CARD_WIDTH = 240;

export const DesignerStrip = ({ designers }: { designers: Designer[] }): ReactNode => {
  const { gutter } = useLayout();
  return (
    <Column gap="sm" style={styles.strip}>
      <Text variant="label" color="faint" headingLevel={2} style={{ paddingHorizontal: gutter }}>
        {t("search.designers")}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: SPACE.sm, paddingHorizontal: gutter }}
      >
        {designers.map((designer) => (
          <Panel key={designer.id} style={styles.card}>
            <DesignerRow designer={designer}>{false}</DesignerRow>
          </Panel>
        ))}
      </ScrollView>
    </Column>
  );
};

const styles = StyleSheet.create({
  strip: { paddingBottom: SPACE.lg },
  card: { width: CARD_WIDTH, paddingVertical: SPACE.xxs },
});
