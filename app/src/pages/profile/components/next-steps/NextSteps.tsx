import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { saveProfile } from "@/lib/api/account";
import type { Me } from "@/lib/api/generated/types.gen";
import { t } from "@/lib/i18n/translate";
import { nextStepsOf } from "@/pages/profile/nudges";
import { useWrite } from "@/shared/hooks/useAction";
import { IconButton } from "@/shared/ui/button/IconButton";
import { Chip } from "@/shared/ui/chip/Chip";
import { Problem } from "@/shared/ui/field/Problem";
import { Panel } from "@/shared/ui/layout/Panel";
import { Row } from "@/shared/ui/layout/Row";
import { Text } from "@/shared/ui/text/Text";
import { SPACE } from "@/theme/tokens";

export const NextSteps = ({ me }: { me: Me }): ReactNode => {
  const steps = nextStepsOf(me);
  const open = steps.filter((step) => !step.isDone);
  const dismiss = useWrite(() => saveProfile({ hasDismissedNextSteps: true }));
  return (
    <Panel style={styles.panel}>
      <Row isSpread style={styles.head}>
        <Text variant="label" color="faint" headingLevel={2}>
          {t("studio.nextSteps", { done: steps.length - open.length, all: steps.length })}
        </Text>
        <IconButton icon="close" label={t("studio.dismissSteps")} onPress={() => dismiss.run()} />
      </Row>
      <Problem message={dismiss.problem} />
      <Row isWrapping>
        {open.map(({ label, href }) => (
          <Chip key={label} label={label} icon="chevronRight" href={href} />
        ))}
      </Row>
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { paddingTop: 0, paddingBottom: SPACE.sm },
  head: { marginRight: -SPACE.md },
});
