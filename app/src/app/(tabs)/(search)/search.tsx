import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Deferred } from "@/deferred/deferred";

const SearchRoute = (): ReactNode => (
  <Deferred.SearchScreen query={String(useLocalSearchParams().q ?? "")} />
);

export default SearchRoute;
