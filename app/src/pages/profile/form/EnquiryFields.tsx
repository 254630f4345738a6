import { FIELDS } from "@tackwall/contract/fields";
import { ENQUIRY_WORK_TYPES, WORK_TYPE_LABELS } from "@tackwall/contract/vocabulary";
import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useMe } from "@/lib/api/account";
import type { User } from "@/lib/api/generated/types.gen";
import type { EnquiryValues } from "@/lib/drafts/enquiry-draft";
import { t } from "@/lib/i18n/translate";
import { availabilityTerms } from "@/shared/designer/availability-terms";
import { Avatar } from "@/shared/ui/avatar/Avatar";
import { TextField } from "@/shared/ui/field/TextField";
import { Column } from "@/shared/ui/layout/Column";
import { Panel } from "@/shared/ui/layout/Panel";
import { Row } from "@/shared/ui/layout/Row";
import { Segments } from "@/shared/ui/segments/Segments";
import { Text } from "@/shared/ui/text/Text";
import { SenderNameField } from "./SenderNameField";

// These take mail only from senders registered with Apple, which a designer isn't.
const APPLE_RELAY = /@(?:privaterelay\.appleid|private\.icloud)\.com$/;

export const EnquiryFields = ({
  designer,
  control,
}: {
  designer: User;
  control: Control<EnquiryValues>;
}): ReactNode => {
  const { field: workType } = useController({ control, name: "workType" });
  const me = useMe().data;
  const name = designer.displayName;
  return (
    <>
      <Row gap="md">
        <Avatar person={designer} size="md" />
        <Column isGrowing>
          <Text variant="strong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="mono" color="faint">
            {designer.availableForHire
              ? availabilityTerms(designer.availability)
              : `@${designer.username}`}
          </Text>
        </Column>
      </Row>
      <Segments
        label={t("enquiry.kind")}
        options={ENQUIRY_WORK_TYPES}
        labelOf={(option) => WORK_TYPE_LABELS[option]}
        value={workType.value}
        onChange={workType.onChange}
      />
      <TextField
        control={control}
        name="message"
        rule={FIELDS.message}
        label={t("enquiry.message")}
        placeholder={t("enquiry.messageHint")}
        multiline
      />
      {me && !me.username && <SenderNameField control={control} />}
      <Text variant="small" color="soft">
        {me
          ? t("enquiry.addressShown", { name, email: me.email })
          : t("enquiry.addressWillShow", { name })}
      </Text>
      {me && APPLE_RELAY.test(me.email) && (
        <Panel>
          <Text variant="small">{t("enquiry.appleRelay")}</Text>
        </Panel>
      )}
    </>
  );
};
