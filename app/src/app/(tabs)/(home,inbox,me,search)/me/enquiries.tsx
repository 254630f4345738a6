import type { ReactNode } from "react";
import { EnquiriesScreen } from "@/pages/studio/screens/EnquiriesScreen";
import { MembersOnly } from "@/shared/navigation/MembersOnly";

export default (): ReactNode => (
  <MembersOnly>
    <EnquiriesScreen />
  </MembersOnly>
);
