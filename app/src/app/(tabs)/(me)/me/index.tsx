import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useAccount } from "@/lib/auth/session";
import { profileViewIn } from "@/pages/profile/profile-view";
import { ProfileScreen } from "@/pages/profile/screens/ProfileScreen";
import { MembersOnly } from "@/shared/navigation/MembersOnly";

const MyProfileRoute = (): ReactNode => {
  const view = profileViewIn(useLocalSearchParams());
  const username = useAccount()?.username;
  return (
    <MembersOnly>
      {username && <ProfileScreen username={username} view={view} exit="none" />}
    </MembersOnly>
  );
};

export default MyProfileRoute;
