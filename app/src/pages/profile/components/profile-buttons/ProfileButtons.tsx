import { invitesEnquiries } from "@tackwall/contract/profile";
import type { ReactNode } from "react";
import type { User } from "@/lib/api/generated/types.gen";
import { setBlocked } from "@/lib/api/safety";
import { useIsMe } from "@/lib/auth/session";
import { t } from "@/lib/i18n/translate";
import { GetInTouch } from "@/pages/profile/components/get-in-touch/GetInTouch";
import { FollowButton } from "@/shared/designer/follow-button/FollowButton";
import { useWrite } from "@/shared/hooks/useAction";
import { Button } from "@/shared/ui/button/Button";
import { SubmitButton } from "@/shared/ui/button/SubmitButton";
import { Row } from "@/shared/ui/layout/Row";

export const ProfileButtons = ({ user }: { user: User }): ReactNode => {
  const isMine = useIsMe(user.id);
  const unblock = useWrite(() => setBlocked(user.id, false));
  if (isMine) {
    return (
      <Row>
        <Button isGrowing icon="pencil" label={t("studio.editProfile")} href="/me/edit" />
        <Button isGrowing icon="pin" label={t("studio.arrange")} href="/me/arrange" />
      </Row>
    );
  }
  if (user.blockedByMe)
    return (
      <SubmitButton
        action={unblock}
        look="outline"
        label={t("safety.unblock")}
        onPress={() => unblock.run()}
      />
    );

  const isForHire = invitesEnquiries(user);
  const buttons = [
    user.acceptsEnquiries && <GetInTouch key="enquire" designer={user} isMain={isForHire} />,
    <FollowButton key="follow" designer={user} isMain={!isForHire} isGrowing />,
  ];
  return <Row>{isForHire ? buttons : buttons.reverse()}</Row>;
};
