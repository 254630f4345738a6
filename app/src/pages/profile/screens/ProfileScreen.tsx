import { profileTitle } from "@tackwall/contract/format";
import type { ReactNode } from "react";
import { useProfile } from "@/lib/api/profiles";
import { t } from "@/lib/i18n/translate";
import { NarrowProfile } from "@/pages/profile/components/narrow-profile/NarrowProfile";
import { ProfileSkeleton } from "@/pages/profile/components/profile-skeleton/ProfileSkeleton";
import { WideProfile } from "@/pages/profile/components/wide-profile/WideProfile";
import { missingProfile } from "@/pages/profile/missing-profile";
import type { ProfileView } from "@/pages/profile/profile-view";
import { Unloaded } from "@/shared/navigation/Unloaded";
import { Screen } from "@/shared/ui/screen/Screen";
import type { TopBarProps } from "@/shared/ui/screen/TopBar";
import { useLayout } from "@/theme/useLayout";

type Props = Pick<TopBarProps, "exit"> & { username: string; view: ProfileView };

export const ProfileScreen = ({ username, view, exit }: Props): ReactNode => {
  const profile = useProfile(username);
  const { isWide } = useLayout();
  const { data: user } = profile;
  if (!user)
    return (
      <Unloaded
        remote={profile}
        title={t("common.profile")}
        missing={missingProfile()}
        skeleton={<ProfileSkeleton />}
      />
    );
  return (
    <Screen title={profileTitle(user)}>
      {isWide ? (
        <WideProfile user={user} view={view} />
      ) : (
        <NarrowProfile user={user} view={view} exit={exit} />
      )}
    </Screen>
  );
};
