import type { ReactNode } from "react";
import { ActivityScreen } from "@/pages/activity/screens/ActivityScreen";
import { MembersOnly } from "@/shared/navigation/MembersOnly";

export default (): ReactNode => (
  <MembersOnly>
    <ActivityScreen />
  </MembersOnly>
);
