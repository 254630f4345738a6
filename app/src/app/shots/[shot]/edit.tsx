import { shotIdIn } from "@tackwall/contract/links";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Deferred } from "@/deferred/deferred";
import { MembersOnly } from "@/shared/navigation/MembersOnly";

const EditShotRoute = (): ReactNode => (
  <MembersOnly>
    <Deferred.EditShotScreen id={shotIdIn(useLocalSearchParams<{ shot: string }>().shot)} />
  </MembersOnly>
);

export default EditShotRoute;
