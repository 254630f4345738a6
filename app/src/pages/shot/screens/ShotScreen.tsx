import type { ReactNode } from "react";
import { Deferred } from "@/deferred/deferred";
import { useShot } from "@/lib/api/shots";
import { t } from "@/lib/i18n/translate";
import { ShotView } from "@/pages/shot/components/shot-view/ShotView";
import { missingShot } from "@/pages/shot/missing-shot";
import { Unloaded } from "@/shared/navigation/Unloaded";
import type { Portfolio } from "@/shared/shot/shot-href";
import { ColumnScreen } from "@/shared/ui/screen/ColumnScreen";
import { Bone } from "@/shared/ui/skeleton/Bone";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { SIZE, SPACE, THUMBNAIL_RATIO } from "@/theme/tokens";

export const ShotScreen = ({ id, portfolio }: { id: string; portfolio?: Portfolio }): ReactNode => {
  const remote = useShot(id);
  const { data: shot, summary } = remote;
  if (shot && shot.status !== "published") {
    return (
      <ColumnScreen title={t("shot.unpublished")}>
        <Deferred.UnpublishedRow shot={shot} />
      </ColumnScreen>
    );
  }
  if (!summary) {
    return (
      <Unloaded
        remote={remote}
        title={t("shot.shot")}
        missing={missingShot()}
        skeleton={
          <Skeleton>
            <Bone aspectRatio={THUMBNAIL_RATIO} />
            <Bone width="70%" height={SPACE.xl} />
            <Bone height={SIZE.touch} />
          </Skeleton>
        }
      />
    );
  }
  return (
    <ShotView
      summary={summary}
      shot={shot}
      portfolio={portfolio}
      onRetry={remote.hasFailed ? remote.refresh : undefined}
    />
  );
};
