import moment from "moment";
import { t } from "@/lib/i18n/translate";

const MONTH_KEY = "YYYY-MM";

export const formatDate = (time: string): string => moment(time).format("D MMM YYYY");

export const formatMonth = (time: string): string => moment(time).format("MMMM YYYY");

export const formatAgo = (time: string): string => moment.min(moment(time), moment()).fromNow();

export const daysSince = (time: string): number => moment().diff(time, "days");

/** Names the day as the viewer's own calendar has it. */
export const formatDay = (time: string): string => {
  const daysAgo = moment().startOf("day").diff(moment(time).startOf("day"), "days");
  if (daysAgo <= 0) return t("common.today");
  return daysAgo === 1 ? t("common.yesterday") : formatDate(time);
};

/** The next twelve months, as YYYY-MM. */
export const comingMonths = (): string[] =>
  Array.from({ length: 12 }, (_, index) =>
    moment()
      .add(index + 1, "months")
      .format(MONTH_KEY),
  );

export const isComingMonth = (month: string | null): month is string =>
  month !== null && month > moment().format(MONTH_KEY);

export const formatComingMonth = (month: string): string =>
  moment(month).isSame(moment(), "year") ? moment(month).format("MMMM") : formatMonth(month);
