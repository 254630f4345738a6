import { FIELDS } from "@tackwall/contract/fields";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { profileViewIn } from "@/pages/profile/profile-view";
import { ProfileScreen } from "@/pages/profile/screens/ProfileScreen";

const ProfileRoute = (): ReactNode => {
  const params = useLocalSearchParams<{ username: string }>();
  return (
    <ProfileScreen username={FIELDS.username.tidy(params.username)} view={profileViewIn(params)} />
  );
};

export default ProfileRoute;
