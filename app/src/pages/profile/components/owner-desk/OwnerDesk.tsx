import type { ReactNode } from "react";
import { useMe } from "@/lib/api/account";
import { useUnpublishedShots } from "@/lib/api/upload/publishing";
import { useDrafts } from "@/lib/drafts/drafts";
import { goTo } from "@/lib/navigation/go";
import { NextSteps } from "@/pages/profile/components/next-steps/NextSteps";
import { StillAvailable } from "@/pages/profile/components/still-available/StillAvailable";
import { hasNextSteps, isAvailabilityStale } from "@/pages/profile/nudges";
import { DraftRow } from "@/shared/shot/pending-row/DraftRow";
import { UnpublishedRow } from "@/shared/shot/pending-row/UnpublishedRow";
import { Column } from "@/shared/ui/layout/Column";
import { SPACE } from "@/theme/tokens";

/** What only the owner sees above their shots: work that isn't public yet, and what to do next. */
export const OwnerDesk = ({ gutter }: { gutter: number }): ReactNode => {
  const me = useMe().data;
  const drafts = useDrafts();
  const elsewhere = useUnpublishedShots().filter(
    (shot) => !drafts.some((draft) => draft.mediaId === shot.mediaId),
  );
  const rows = [
    ...drafts.map((draft) => (
      <DraftRow key={draft.id} draft={draft} onOpen={() => goTo(`/upload?draft=${draft.id}`)} />
    )),
    ...elsewhere.map((shot) => <UnpublishedRow key={shot.id} shot={shot} />),
    me && isAvailabilityStale(me) && <StillAvailable key="availability" />,
    me && hasNextSteps(me) && <NextSteps key="steps" me={me} />,
  ].filter(Boolean);
  return (
    rows.length > 0 && (
      <Column gap="sm" style={{ paddingHorizontal: gutter, paddingTop: SPACE.md }}>
        {rows}
      </Column>
    )
  );
};
