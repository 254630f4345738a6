import type { ReactNode } from "react";
import { Deferred } from "@/deferred/deferred";
import { MembersOnly } from "@/shared/navigation/MembersOnly";

export default (): ReactNode => (
  <MembersOnly>
    <Deferred.EnquiriesScreen />
  </MembersOnly>
);
