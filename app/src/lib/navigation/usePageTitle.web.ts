import { pageTitle } from "@tackwall/contract/format";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";

export const usePageTitle = (title: string | undefined): void => {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) document.title = pageTitle(title);
  }, [title, isFocused]);
};
