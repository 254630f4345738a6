import type { Me } from "@/lib/api/generated/types.gen";
import { daysSince } from "@/lib/dates";
import { t } from "@/lib/i18n/translate";
import type { AppPath } from "@/lib/navigation/go";

const STALE_AFTER_DAYS = 60;

export const isAvailabilityStale = ({
  availableForHire,
  availability: { confirmedAt },
}: Me): boolean =>
  availableForHire && (confirmedAt === null || daysSince(confirmedAt) >= STALE_AFTER_DAYS);

export const nextStepsOf = (me: Me): { label: string; href: AppPath; isDone: boolean }[] => [
  { label: t("studio.stepPhoto"), href: "/me/edit", isDone: me.avatarUrl !== null },
  { label: t("studio.stepHeadline"), href: "/me/edit", isDone: me.headline !== "" },
  { label: t("studio.stepShot"), href: "/upload", isDone: me.shotsCount > 0 },
  {
    label: t("studio.stepAvailability"),
    href: "/me/edit",
    isDone: me.availability.confirmedAt !== null,
  },
];

export const hasNextSteps = (me: Me): boolean =>
  !me.hasDismissedNextSteps && nextStepsOf(me).some((step) => !step.isDone);
