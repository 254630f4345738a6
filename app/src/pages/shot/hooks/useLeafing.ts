import { shotSegment } from "@tackwall/contract/links";
import { router } from "expo-router";
import { useEffect } from "react";
import type { ShotSummary } from "@/lib/api/generated/types.gen";
import { useDesignerShots, useProfile } from "@/lib/api/profiles";
import { useArrowKeys } from "@/lib/device/useArrowKeys";
import type { Portfolio } from "@/shared/shot/shot-href";

export type Steps = { toPrevious?: () => void; toNext?: () => void };

const SHOTS_AHEAD = 4;

/** Steps through a designer's shots, in the order and filter of the profile that this one was opened from. */
export const useLeafing = (
  shot: ShotSummary,
  portfolio: Portfolio | undefined,
  mayLoad: boolean,
): (Steps & { position: string }) | undefined => {
  const {
    items = [],
    hasMore,
    failure,
    loadMore,
  } = useDesignerShots(shot.owner.id, portfolio?.category, mayLoad);
  const profile = useProfile(shot.owner.username, mayLoad).data;
  const total = profile && !portfolio?.category ? profile.shotsCount : `${items.length}+`;
  const index = portfolio ? items.findIndex((item) => item.id === shot.id) : -1;
  const needsMore =
    portfolio !== undefined && !failure && (index < 0 || index >= items.length - SHOTS_AHEAD);

  useEffect(() => {
    if (needsMore) loadMore();
  }, [needsMore, loadMore]);

  const stepTo = (neighbour: ShotSummary | undefined): (() => void) | undefined =>
    neighbour && index >= 0 ? () => router.setParams({ shot: shotSegment(neighbour) }) : undefined;
  const steps = { toPrevious: stepTo(items[index - 1]), toNext: stepTo(items[index + 1]) };
  useArrowKeys({ left: steps.toPrevious, right: steps.toNext }, "page");

  return index < 0
    ? undefined
    : { ...steps, position: `${index + 1} / ${hasMore ? total : items.length}` };
};
