import { profilePath } from "@tackwall/contract/links";
import { WORK_TYPE_LABELS } from "@tackwall/contract/vocabulary";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { deleteEnquiry } from "@/lib/api/enquiries";
import type { Enquiry } from "@/lib/api/generated/types.gen";
import { formatDay } from "@/lib/dates";
import { t } from "@/lib/i18n/translate";
import { useWrite } from "@/shared/hooks/useAction";
import { Button } from "@/shared/ui/button/Button";
import { IconButton } from "@/shared/ui/button/IconButton";
import { Column } from "@/shared/ui/layout/Column";
import { Panel } from "@/shared/ui/layout/Panel";
import { Row } from "@/shared/ui/layout/Row";
import { ConfirmSheet } from "@/shared/ui/sheet/ConfirmSheet";
import { Text } from "@/shared/ui/text/Text";
import { SPACE } from "@/theme/tokens";

const replyUrl = (email: string): string =>
  `mailto:${email.split("@").map(encodeURIComponent).join("@")}?subject=${encodeURIComponent(t("enquiry.replySubject"))}`;

export const EnquiryCard = ({
  enquiry: { id, sender, workType, message, createdAt },
}: {
  enquiry: Enquiry;
}): ReactNode => {
  const [isAsking, setIsAsking] = useState(false);
  const remove = useWrite(() => deleteEnquiry(id));
  return (
    <Panel role="article" gap="md" style={styles.card}>
      <Row>
        <Column isGrowing>
          <Text variant="strong">{sender.name}</Text>
          <Text variant="mono" color="faint" selectable>
            {sender.email}
          </Text>
          <Text
            variant="mono"
            color="faint"
          >{`${WORK_TYPE_LABELS[workType]} · ${formatDay(createdAt)}`}</Text>
        </Column>
        {sender.username !== null && (
          <IconButton
            icon="user"
            label={`@${sender.username}`}
            href={profilePath(sender.username)}
          />
        )}
      </Row>
      <Text selectable>{message}</Text>
      <Row>
        <Button isGrowing icon="mail" label={t("enquiry.reply")} url={replyUrl(sender.email)} />
        <Button look="quiet" label={t("common.delete")} onPress={() => setIsAsking(true)} />
      </Row>
      {isAsking && (
        <ConfirmSheet
          title={t("enquiry.deleteTitle")}
          message={t("enquiry.deleteMessage")}
          confirmLabel={t("common.delete")}
          action={remove}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({ card: { marginBottom: SPACE.md } });
