import type { ReactNode } from "react";
import type { PublishedShot, ShotSummary } from "@/lib/api/generated/types.gen";
import { MoreFromDesigner } from "@/pages/shot/components/more-from-designer/MoreFromDesigner";
import { ShotActions } from "@/pages/shot/components/shot-actions/ShotActions";
import { ShotStory } from "@/pages/shot/components/shot-story/ShotStory";
import { DesignerRow } from "@/shared/designer/designer-row/DesignerRow";
import type { Portfolio } from "@/shared/shot/shot-href";
import { RetryNotice } from "@/shared/ui/notice/RetryNotice";

export type ShotInfoProps = {
  summary: ShotSummary;
  shot?: PublishedShot;
  portfolio?: Portfolio;
  onRetry?: () => unknown;
};

/** All that stands under a shot's title. */
export const ShotInfo = ({ summary, shot, portfolio, onRetry }: ShotInfoProps): ReactNode => (
  <>
    <DesignerRow
      designer={
        shot?.owner ?? {
          headline: "",
          availableForHire: false,
          followedByMe: false,
          ...summary.owner,
        }
      }
    />
    <ShotActions summary={summary} isSaved={shot?.savedByMe ?? false} />
    {shot ? <ShotStory shot={shot} /> : onRetry && <RetryNotice onRetry={onRetry} />}
    {shot && <MoreFromDesigner shot={summary} portfolio={portfolio} />}
  </>
);
