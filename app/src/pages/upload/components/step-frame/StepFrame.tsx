import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { t } from "@/lib/i18n/translate";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/layout/Column";
import { Row } from "@/shared/ui/layout/Row";
import { ColumnScreen } from "@/shared/ui/screen/ColumnScreen";
import { Text } from "@/shared/ui/text/Text";
import { themedStyles } from "@/theme/scheme";
import { RADIUS, SPACE } from "@/theme/tokens";

const STEPS = [1, 2, 3, 4] as const;

type Props = PropsWithChildren<{
  step: (typeof STEPS)[number];
  onBack?: () => void;
  footer?: ReactNode;
}>;

/** Closing never loses anything, since the draft is saved as it is made. */
export const StepFrame = ({ step, onBack, footer, children }: Props): ReactNode => {
  const styles = useStyles();
  const position = `${step} / ${STEPS.length}`;
  return (
    <ColumnScreen
      title={t("upload.title")}
      exit="close"
      barEnd={
        <Text variant="tiny" color="faint" style={styles.position}>
          {onBack ? t("upload.draftSaved", { position }) : position}
        </Text>
      }
      footer={
        footer && (
          <Row>
            {onBack && <Button label={t("common.back")} onPress={onBack} />}
            <Column isGrowing>{footer}</Column>
          </Row>
        )
      }
    >
      <Row gap="xs">
        {STEPS.map((mark) => (
          <View key={mark} style={[styles.mark, mark <= step && styles.reached]} />
        ))}
      </Row>
      {children}
    </ColumnScreen>
  );
};

const useStyles = themedStyles((colors) => ({
  position: { marginRight: SPACE.md },
  mark: { flex: 1, height: RADIUS.box, backgroundColor: colors.rule },
  reached: { backgroundColor: colors.accent },
}));
