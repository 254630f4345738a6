import { WORK_TYPE_LABELS } from "@tackwall/contract/vocabulary";
import type { Availability } from "@/lib/api/generated/types.gen";
import { formatComingMonth, isComingMonth } from "@/lib/dates";
import { t } from "@/lib/i18n/translate";

/** Freelance · Remote · From March */
export const availabilityTerms = ({ workTypes, remote, from }: Availability): string =>
  [
    ...workTypes.map((type) => WORK_TYPE_LABELS[type]),
    ...(remote ? [t("profile.remote")] : []),
    isComingMonth(from)
      ? t("profile.fromMonth", { month: formatComingMonth(from) })
      : t("profile.fromNow"),
  ].join(" · ");
