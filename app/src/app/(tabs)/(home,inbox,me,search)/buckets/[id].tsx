import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Deferred } from "@/deferred/deferred";

const BucketRoute = (): ReactNode => (
  <Deferred.BucketScreen id={useLocalSearchParams<{ id: string }>().id} />
);

export default BucketRoute;
