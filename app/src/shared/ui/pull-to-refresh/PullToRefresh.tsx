import type { ReactNode } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useAction } from "@/shared/hooks/useAction";
import { useColors } from "@/theme/scheme";

export type PullToRefreshProps = Omit<RefreshControlProps, "refreshing"> & {
  onRefresh: () => Promise<unknown>;
};

export const PullToRefresh = ({ onRefresh, ...rest }: PullToRefreshProps): ReactNode => {
  const colors = useColors();
  const refresh = useAction(onRefresh);
  return (
    <RefreshControl
      {...rest}
      refreshing={refresh.isBusy}
      onRefresh={refresh.run}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.panel}
    />
  );
};
