import type { ReactNode } from "react";
import { saveProfile } from "@/lib/api/account";
import { t } from "@/lib/i18n/translate";
import { useWrite } from "@/shared/hooks/useAction";
import { Button } from "@/shared/ui/button/Button";
import { Problem } from "@/shared/ui/field/Problem";
import { Column } from "@/shared/ui/layout/Column";
import { Panel } from "@/shared/ui/layout/Panel";
import { Row } from "@/shared/ui/layout/Row";
import { Text } from "@/shared/ui/text/Text";

export const StillAvailable = (): ReactNode => {
  const answer = useWrite((availableForHire: boolean) => saveProfile({ availableForHire }));
  return (
    <Panel gap="sm">
      <Row>
        <Column isGrowing>
          <Text variant="strong">{t("studio.stillAvailable")}</Text>
          <Text variant="small" color="soft">
            {t("studio.stillAvailableWhy")}
          </Text>
        </Column>
        <Button label={t("common.no")} onPress={() => answer.run(false)} />
        <Button look="primary" label={t("common.yes")} onPress={() => answer.run(true)} />
      </Row>
      <Problem message={answer.problem} />
    </Panel>
  );
};
