import { shotIdIn } from "@tackwall/contract/links";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EditShotScreen } from "@/pages/shot/screens/EditShotScreen";
import { MembersOnly } from "@/shared/navigation/MembersOnly";

const EditShotRoute = (): ReactNode => (
  <MembersOnly>
    <EditShotScreen id={shotIdIn(useLocalSearchParams<{ shot: string }>().shot)} />
  </MembersOnly>
);

export default EditShotRoute;
