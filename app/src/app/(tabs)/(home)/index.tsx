import { CATEGORIES, FEEDS, oneOf, TIME_WINDOWS } from "@tackwall/contract/vocabulary";
import type { ReactNode } from "react";
import { useOwnParams } from "@/lib/navigation/useOwnParams";
import { HomeScreen } from "@/pages/feed/screens/HomeScreen";

const HomeRoute = (): ReactNode => {
  const { feed, category, window } = useOwnParams();
  const timeWindow = oneOf(TIME_WINDOWS, window);
  return (
    <HomeScreen
      feed={oneOf(FEEDS, feed) ?? "popular"}
      category={oneOf(CATEGORIES, category)}
      window={timeWindow === "all" ? undefined : timeWindow}
    />
  );
};

export default HomeRoute;
