import { FIELDS } from "@tackwall/contract/fields";
import { formatLink } from "@tackwall/contract/format";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { claimUsername } from "@/lib/api/account";
import { hasStatus, messageOf } from "@/lib/api/api-error";
import { t } from "@/lib/i18n/translate";
import { SITE_URL } from "@/lib/site";
import { useWrite } from "@/shared/hooks/useAction";
import { IconButton } from "@/shared/ui/button/IconButton";
import { SubmitButton } from "@/shared/ui/button/SubmitButton";
import { TextField } from "@/shared/ui/field/TextField";
import { Panel } from "@/shared/ui/layout/Panel";
import { ColumnScreen } from "@/shared/ui/screen/ColumnScreen";
import { Text } from "@/shared/ui/text/Text";

export const UsernameForm = (): ReactNode => {
  const { control, handleSubmit, setError } = useForm({ defaultValues: { username: "" } });
  const typed = FIELDS.username.tidy(useWatch({ control, name: "username" }));
  const claim = useWrite(({ username }: { username: string }) =>
    claimUsername(username).catch((error: unknown) => {
      if (!hasStatus(error, 409)) throw error;
      setError("username", { message: messageOf(error) });
    }),
  );
  const submit = (): void => void handleSubmit((values) => claim.run(values))();

  return (
    <ColumnScreen
      title={t("auth.pickUsername")}
      exit="close"
      barEnd={<IconButton icon="settings" label={t("settings.title")} href="/settings" />}
    >
      <Text color="soft">{t("auth.usernameWhy")}</Text>
      <Panel>
        <Text variant="mono">
          {formatLink(`${SITE_URL}/${typed || t("auth.usernameExample")}`)}
        </Text>
      </Panel>
      <TextField
        control={control}
        name="username"
        rule={FIELDS.username}
        label={t("auth.username")}
        hint={t("auth.usernameRule")}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={submit}
      />
      <SubmitButton action={claim} label={t("common.continue")} onPress={submit} />
    </ColumnScreen>
  );
};
