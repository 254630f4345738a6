import { useIsFocused, useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect } from "react";

/** The router puts a first screen under one opened by link, and hands it that link's parameters too. */
export const useOwnParams = (): Record<string, unknown> => {
  const params = useLocalSearchParams();
  const navigation = useNavigation<{ replaceParams: (params: object) => void }>();
  const isFocused = useIsFocused();
  const isInherited = ["username", "shot", "id"].some((name) => name in params);
  useEffect(() => {
    if (isInherited && isFocused) navigation.replaceParams({});
  }, [isInherited, isFocused, navigation]);
  return params;
};
