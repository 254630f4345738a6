import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ShotSummary } from "@/lib/api/generated/types.gen";
import { useDesignerShots } from "@/lib/api/profiles";
import { t } from "@/lib/i18n/translate";
import { ShotCard } from "@/shared/shot/shot-card/ShotCard";
import type { Portfolio } from "@/shared/shot/shot-href";
import { Section } from "@/shared/ui/layout/Section";
import { SPACE } from "@/theme/tokens";

const SHOWN = 4;

export const MoreFromDesigner = ({
  shot,
  portfolio = {},
}: {
  shot: ShotSummary;
  portfolio?: Portfolio;
}): ReactNode => {
  const { items = [] } = useDesignerShots(shot.owner.id, portfolio.category);
  const others = items.filter((item) => item.id !== shot.id).slice(0, SHOWN);
  if (others.length === 0) return null;
  return (
    <Section title={t("shot.moreBy", { name: shot.owner.displayName })}>
      <View style={styles.grid}>
        {others.map((other) => (
          <View key={other.id} style={styles.cell}>
            <ShotCard shot={other} portfolio={portfolio} />
          </View>
        ))}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginHorizontal: -SPACE.xs,
    marginTop: SPACE.xs,
  },
  cell: { width: "50%", paddingHorizontal: SPACE.xs },
});
