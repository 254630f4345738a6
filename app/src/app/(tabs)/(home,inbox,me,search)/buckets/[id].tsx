import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { BucketScreen } from "@/pages/bucket/screens/BucketScreen";

const BucketRoute = (): ReactNode => (
  <BucketScreen id={useLocalSearchParams<{ id: string }>().id} />
);

export default BucketRoute;
