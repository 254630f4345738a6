import { LEGAL_PAGES } from "@tackwall/contract/links";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { useMe } from "@/lib/api/account";
import { replyOf } from "@/lib/api/api-error";
import { signInWithGrant, useSite } from "@/lib/api/auth";
import type { ProviderGrant } from "@/lib/auth/useProviderPrompt";
import { t } from "@/lib/i18n/translate";
import { ProviderButton } from "@/pages/auth/components/provider-button/ProviderButton";
import { EmailProofFields } from "@/shared/email-proof/EmailProofFields";
import { TermsNote } from "@/shared/email-proof/TermsNote";
import { useEmailProof } from "@/shared/email-proof/useEmailProof";
import { useAction } from "@/shared/hooks/useAction";
import { IconButton } from "@/shared/ui/button/IconButton";
import { SubmitButton } from "@/shared/ui/button/SubmitButton";
import { Problem } from "@/shared/ui/field/Problem";
import { Column } from "@/shared/ui/layout/Column";
import { ColumnScreen } from "@/shared/ui/screen/ColumnScreen";
import { Text } from "@/shared/ui/text/Text";
import { SPACE } from "@/theme/tokens";

export const SignInForm = ({ isExpired }: { isExpired: boolean }): ReactNode => {
  const providers = useSite().data?.providers ?? [];
  const [linkTicket, setLinkTicket] = useState<string>();
  const proof = useEmailProof({ email: useMe().data?.email, linkTicket });

  const social = useAction(async (prompting: Promise<ProviderGrant | undefined>) => {
    const grant = await prompting;
    if (!grant) return;
    await signInWithGrant(grant).catch(async (error: unknown) => {
      // The provider doesn't vouch for the address, so a code has to.
      const link = replyOf(error)?.link;
      if (link) setLinkTicket(link.ticket);
      if (!link?.email) throw error;
      await proof.action.run(link.email);
    });
  });

  return (
    <ColumnScreen
      title={t("auth.signIn")}
      exit="close"
      barEnd={<IconButton icon="settings" label={t("settings.title")} href="/settings" />}
    >
      <Column gap="sm" style={styles.welcome}>
        <Text variant="hero">{isExpired ? t("auth.welcomeBack") : t("auth.headline")}</Text>
        <Text color="soft">{isExpired ? t("auth.expired") : t("auth.pitch")}</Text>
      </Column>
      {providers.length > 0 && !proof.sentTo && (
        <Column gap="sm">
          {providers.map((provider) => (
            <ProviderButton
              key={provider}
              provider={provider}
              isDisabled={social.isBusy}
              onPrompt={social.run}
            />
          ))}
          <Problem message={social.problem} />
        </Column>
      )}
      <EmailProofFields proof={proof} onSubmit={proof.submit} />
      <SubmitButton
        action={proof.action}
        label={proof.sentTo ? t("auth.signIn") : t("auth.sendCode")}
        onPress={proof.submit}
      />
      <TermsNote pages={LEGAL_PAGES} />
    </ColumnScreen>
  );
};

const styles = StyleSheet.create({ welcome: { paddingVertical: SPACE.md } });
