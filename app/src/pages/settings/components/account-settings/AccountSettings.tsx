import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useMe } from "@/lib/api/account";
import { signOut } from "@/lib/api/auth";
import type { Account } from "@/lib/auth/session";
import { confirmOnline } from "@/lib/device/network";
import { t } from "@/lib/i18n/translate";
import { restartAtHome } from "@/lib/navigation/go";
import { DeleteAccountSheet } from "@/pages/settings/components/delete-account-sheet/DeleteAccountSheet";
import { useAction } from "@/shared/hooks/useAction";
import { Problem } from "@/shared/ui/field/Problem";
import { Section } from "@/shared/ui/layout/Section";
import { MenuRow } from "@/shared/ui/menu-row/MenuRow";
import { Text } from "@/shared/ui/text/Text";

export const AccountSettings = ({ account }: { account: Account }): ReactNode => {
  const email = useMe().data?.email;
  const [isDeleting, setIsDeleting] = useState(false);
  const leave = useAction(async () => {
    await signOut();
    restartAtHome();
  });
  const confirmation = account.username ?? email;

  return (
    <Section title={t("settings.account")}>
      {email !== undefined && <Text color="soft">{email}</Text>}
      <View>
        {account.username !== null && (
          <>
            <MenuRow icon="pencil" label={t("studio.editProfile")} href="/me/edit" />
            <MenuRow icon="ban" label={t("safety.blocked")} href="/settings/blocks" />
          </>
        )}
        <MenuRow icon="logOut" label={t("settings.signOut")} onPress={() => leave.run()} />
        <MenuRow
          icon="trash"
          isDanger
          label={t("settings.deleteAccount")}
          onPress={() => confirmOnline() && setIsDeleting(true)}
        />
      </View>
      <Problem message={leave.problem} />
      {isDeleting && confirmation !== undefined && (
        <DeleteAccountSheet confirmation={confirmation} onClose={() => setIsDeleting(false)} />
      )}
    </Section>
  );
};
