import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SearchScreen } from "@/pages/search/screens/SearchScreen";

const SearchRoute = (): ReactNode => (
  <SearchScreen query={String(useLocalSearchParams().q ?? "")} />
);

export default SearchRoute;
