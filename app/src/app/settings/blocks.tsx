import type { ReactNode } from "react";
import { BlocksScreen } from "@/pages/settings/screens/BlocksScreen";
import { MembersOnly } from "@/shared/navigation/MembersOnly";

export default (): ReactNode => (
  <MembersOnly>
    <BlocksScreen />
  </MembersOnly>
);
