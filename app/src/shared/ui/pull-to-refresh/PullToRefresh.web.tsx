import type { TouchEvent } from "react";
import { type ReactNode, useRef, useState } from "react";
import { ActivityIndicator } from "react-native";
import { t } from "@/lib/i18n/translate";
import { useAction } from "@/shared/hooks/useAction";
import { useColors } from "@/theme/scheme";
import { SPACE } from "@/theme/tokens";
import type { PullToRefreshProps } from "./PullToRefresh";

const FRAME = { display: "flex", flex: 1, flexDirection: "column", minHeight: 0 } as const;
const RESISTANCE = 2;
const FULL_PULL = SPACE.huge;

/** React Native's RefreshControl does nothing on the web. A scroll view hands itself to this as its child. */
export const PullToRefresh = ({ onRefresh, children }: PullToRefreshProps): ReactNode => {
  const colors = useColors();
  const refresh = useAction(onRefresh);
  const start = useRef<{ clientX: number; clientY: number }>(undefined);
  const [pull, setPull] = useState(0);
  const height = refresh.isBusy ? FULL_PULL : pull;

  const begin = ({ currentTarget, touches }: TouchEvent): void => {
    start.current =
      currentTarget.lastElementChild?.scrollTop === 0 && touches.length === 1
        ? touches[0]
        : undefined;
  };
  const move = ({ touches }: TouchEvent): void => {
    const touch = touches[0];
    if (!touch || !start.current) return;
    const down = touch.clientY - start.current.clientY;
    const isVertical = down > Math.abs(touch.clientX - start.current.clientX);
    setPull(isVertical ? Math.min(FULL_PULL, down / RESISTANCE) : 0);
  };
  const release = (): void => {
    if (pull === FULL_PULL) void refresh.run();
    setPull(0);
  };

  return (
    <div
      style={FRAME}
      onTouchStart={begin}
      onTouchMove={move}
      onTouchEnd={release}
      onTouchCancel={() => setPull(0)}
    >
      {height > 0 && (
        <ActivityIndicator
          aria-label={t("common.refreshing")}
          color={colors.accent}
          style={{ height, opacity: height / FULL_PULL, overflow: "hidden" }}
        />
      )}
      {children}
    </div>
  );
};
