import { LIMITS } from "@tackwall/contract/limits";
import { tidyKey } from "@tackwall/contract/text";
import { useSettings } from "@/lib/storage/settings";

/** A query that only continues the last one replaces it: that was a pause in typing, not a search. */
export const withQuery = (recent: string[], query: string): string[] => {
  const key = tidyKey(query);
  const others = recent.filter(
    (other, index) => tidyKey(other) !== key && !(index === 0 && key.startsWith(tidyKey(other))),
  );
  return [query, ...others].slice(0, LIMITS.recentQueries);
};

export const rememberQuery = (query: string): void =>
  void useSettings.setState(({ recentQueries }) => ({
    recentQueries: withQuery(recentQueries, query),
  }));
