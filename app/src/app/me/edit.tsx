import type { ReactNode } from "react";
import { EditProfileScreen } from "@/pages/studio/screens/EditProfileScreen";
import { MembersOnly } from "@/shared/navigation/MembersOnly";

export default (): ReactNode => (
  <MembersOnly>
    <EditProfileScreen />
  </MembersOnly>
);
