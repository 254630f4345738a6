import type { ReactNode } from "react";
import { ScreenStack } from "@/shared/navigation/ScreenStack";

// A link from outside opens in the first group by alphabet, so "home" must stay ahead of the others.
export const unstable_settings = {
  anchor: "index",
  inbox: { anchor: "activity" },
  me: { anchor: "me/index" },
  search: { anchor: "search" },
};

export default (): ReactNode => <ScreenStack />;
