import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Deferred } from "@/deferred/deferred";

const FollowingRoute = (): ReactNode => (
  <Deferred.RelationsScreen
    relation="following"
    username={useLocalSearchParams<{ username: string }>().username}
  />
);

export default FollowingRoute;
