import { Fragment, type PropsWithChildren, type ReactNode } from "react";
import { openSignIn } from "@/lib/auth/gate";
import { useAccount } from "@/lib/auth/session";
import { t } from "@/lib/i18n/translate";
import { Notice } from "@/shared/ui/notice/Notice";
import { ColumnScreen } from "@/shared/ui/screen/ColumnScreen";

/** Shows a screen to a member, and the way to Sign-in to anyone who reached its address otherwise. */
export const MembersOnly = ({ children }: PropsWithChildren): ReactNode => {
  const account = useAccount();
  if (account?.username) return <Fragment key={account.id}>{children}</Fragment>;
  return (
    <ColumnScreen title={t("auth.membersOnly")}>
      <Notice
        icon="user"
        title={account ? t("auth.usernameToSee") : t("auth.signInToSee")}
        message={t("auth.pitch")}
        action={{
          look: "primary",
          label: account ? t("auth.pickUsername") : t("auth.signIn"),
          onPress: openSignIn,
        }}
      />
    </ColumnScreen>
  );
};
