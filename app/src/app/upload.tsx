import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { UploadScreen } from "@/pages/upload/screens/UploadScreen";
import { MembersOnly } from "@/shared/navigation/MembersOnly";

const UploadRoute = (): ReactNode => (
  <MembersOnly>
    <UploadScreen draftId={useLocalSearchParams<{ draft?: string }>().draft} />
  </MembersOnly>
);

export default UploadRoute;
