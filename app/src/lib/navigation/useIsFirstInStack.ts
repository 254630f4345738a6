import { useRoute } from "expo-router";
import { useNavigationState } from "expo-router/react-navigation";

export const useIsFirstInStack = (): boolean => {
  const { key } = useRoute();
  return useNavigationState((stack) => stack.routes[0]?.key === key);
};
