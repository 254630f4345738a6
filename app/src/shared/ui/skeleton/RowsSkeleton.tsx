import type { ReactNode } from "react";
import { Column } from "@/shared/ui/layout/Column";
import { Row } from "@/shared/ui/layout/Row";
import { AVATAR_SIZE, SPACE } from "@/theme/tokens";
import { Bone } from "./Bone";
import { Skeleton } from "./Skeleton";

const WIDTHS = ["62%", "45%", "70%", "52%"] as const;

export const RowsSkeleton = (): ReactNode => (
  <Skeleton style={{ paddingVertical: SPACE.sm }}>
    {WIDTHS.map((width) => (
      <Row key={width} gap="md">
        <Bone isRound width={AVATAR_SIZE.md} height={AVATAR_SIZE.md} />
        <Column isGrowing gap="sm">
          <Bone width={width} height={SPACE.md} />
          <Bone width="30%" height={SPACE.md} />
        </Column>
      </Row>
    ))}
  </Skeleton>
);
