import type { ReactNode } from "react";
import { setBlocked, useBlocks } from "@/lib/api/safety";
import { t } from "@/lib/i18n/translate";
import { showToast } from "@/lib/toast";
import { useWrite } from "@/shared/hooks/useAction";
import { ListScreen } from "@/shared/paged-list/ListScreen";
import { Avatar } from "@/shared/ui/avatar/Avatar";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/layout/Column";
import { Row } from "@/shared/ui/layout/Row";
import { Notice } from "@/shared/ui/notice/Notice";
import { Text } from "@/shared/ui/text/Text";
import { SPACE } from "@/theme/tokens";

export const BlocksScreen = (): ReactNode => {
  const blocks = useBlocks();
  const unblock = useWrite((id: string) =>
    setBlocked(id, false).catch(() => showToast(t("common.saveFailed"))),
  );
  return (
    <ListScreen
      title={t("safety.blocked")}
      list={blocks}
      renderItem={({ item }) => (
        <Row gap="md" style={{ paddingVertical: SPACE.sm }}>
          <Avatar person={item} size="md" />
          <Column isGrowing>
            <Text variant="strong" numberOfLines={1}>
              {item.displayName}
            </Text>
            <Text variant="mono" color="faint">{`@${item.username}`}</Text>
          </Column>
          <Button
            label={t("safety.unblock")}
            aria-label={`${t("safety.unblock")} ${item.displayName}`}
            onPress={() => unblock.run(item.id)}
          />
        </Row>
      )}
      empty={<Notice icon="ban" title={t("safety.noBlocks")} message={t("safety.howToBlock")} />}
    />
  );
};
