import type { ReactNode } from "react";
import { Column } from "@/shared/ui/layout/Column";
import { Row } from "@/shared/ui/layout/Row";
import { Bone } from "@/shared/ui/skeleton/Bone";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { AVATAR_SIZE, SIZE, SPACE, THUMBNAIL_RATIO } from "@/theme/tokens";

export const ProfileSkeleton = (): ReactNode => (
  <Skeleton>
    <Row gap="md">
      <Bone isRound width={AVATAR_SIZE.lg} height={AVATAR_SIZE.lg} />
      <Column isGrowing gap="sm">
        <Bone width="70%" height={SPACE.xl} />
        <Bone width="50%" height={SPACE.lg} />
      </Column>
    </Row>
    <Bone width="85%" height={SPACE.xxl} />
    <Bone height={SIZE.touch} />
    <Row isSpread>
      <Bone width="48%" aspectRatio={THUMBNAIL_RATIO} />
      <Bone width="48%" aspectRatio={THUMBNAIL_RATIO} />
    </Row>
  </Skeleton>
);
