import { CATEGORIES, FEEDS, oneOf, TIME_WINDOWS } from "@tackwall/contract/vocabulary";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { HomeScreen } from "@/pages/feed/screens/HomeScreen";

const HomeRoute = (): ReactNode => {
  const { feed, category, window } = useLocalSearchParams();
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
