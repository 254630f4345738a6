import type { ReactNode } from "react";
import { ArrangeScreen } from "@/pages/studio/screens/ArrangeScreen";
import { MembersOnly } from "@/shared/navigation/MembersOnly";

export default (): ReactNode => (
  <MembersOnly>
    <ArrangeScreen />
  </MembersOnly>
);
