import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Deferred } from "@/deferred/deferred";

const FollowersRoute = (): ReactNode => (
  <Deferred.RelationsScreen
    relation="followers"
    username={useLocalSearchParams<{ username: string }>().username}
  />
);

export default FollowersRoute;
