import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Deferred } from "@/deferred/deferred";
import { MembersOnly } from "@/shared/navigation/MembersOnly";

const UploadRoute = (): ReactNode => (
  <MembersOnly>
    <Deferred.UploadScreen draftId={useLocalSearchParams<{ draft?: string }>().draft} />
  </MembersOnly>
);

export default UploadRoute;
