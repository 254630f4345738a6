import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { RelationsScreen } from "@/pages/profile/screens/RelationsScreen";

const FollowingRoute = (): ReactNode => (
  <RelationsScreen
    relation="following"
    username={useLocalSearchParams<{ username: string }>().username}
  />
);

export default FollowingRoute;
