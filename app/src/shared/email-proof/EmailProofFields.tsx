import { FIELDS } from "@tackwall/contract/fields";
import type { ReactNode } from "react";
import { t } from "@/lib/i18n/translate";
import { Button } from "@/shared/ui/button/Button";
import { TextField } from "@/shared/ui/field/TextField";
import { Column } from "@/shared/ui/layout/Column";
import { Row } from "@/shared/ui/layout/Row";
import { Text } from "@/shared/ui/text/Text";
import type { EmailProof } from "./useEmailProof";

export const EmailProofFields = ({
  proof,
  onSubmit,
}: {
  proof: EmailProof;
  onSubmit: () => void;
}): ReactNode => {
  const { control, sentTo } = proof;
  const field = {
    control,
    hasCounter: false,
    onSubmitEditing: onSubmit,
    enterKeyHint: "go",
  } as const;
  if (!sentTo) {
    return (
      <TextField
        {...field}
        name="email"
        rule={FIELDS.email}
        label={t("auth.email")}
        placeholder={t("auth.emailExample")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    );
  }
  return (
    <Column gap="sm">
      <Text color="soft">{t("auth.codeSent", { email: sentTo })}</Text>
      <TextField
        {...field}
        name="code"
        rule={FIELDS.code}
        label={t("auth.code")}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Row isSpread isWrapping>
        <Button look="quiet" label={t("auth.changeAddress")} onPress={proof.startOver} />
        <Button look="quiet" label={t("auth.resend")} onPress={proof.resend} />
      </Row>
    </Column>
  );
};
