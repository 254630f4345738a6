import type { ReactNode } from "react";
import { useMe } from "@/lib/api/account";
import { t } from "@/lib/i18n/translate";
import { ProfileForm } from "@/pages/studio/form/ProfileForm";
import { Unloaded } from "@/shared/navigation/Unloaded";

export const EditProfileScreen = (): ReactNode => {
  const me = useMe();
  return me.data ? (
    <ProfileForm me={me.data} />
  ) : (
    <Unloaded remote={me} title={t("studio.editProfile")} />
  );
};
