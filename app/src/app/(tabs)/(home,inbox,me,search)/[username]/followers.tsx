import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { RelationsScreen } from "@/pages/profile/screens/RelationsScreen";

const FollowersRoute = (): ReactNode => (
  <RelationsScreen
    relation="followers"
    username={useLocalSearchParams<{ username: string }>().username}
  />
);

export default FollowersRoute;
