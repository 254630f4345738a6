import { shotPath } from "@tackwall/contract/links";
import { CATEGORIES, type Category, oneOf } from "@tackwall/contract/vocabulary";
import type { AppPath } from "@/lib/navigation/go";

/** A designer's shots as their profile lists them. */
export type Portfolio = { category?: Category };

export const shotHref = (shot: { id: string; title: string }, portfolio?: Portfolio): AppPath =>
  portfolio ? `${shotPath(shot)}?in=${portfolio.category ?? "all"}` : shotPath(shot);

export const portfolioIn = (param: string | undefined): Portfolio | undefined =>
  param ? { category: oneOf(CATEGORIES, param) } : undefined;
