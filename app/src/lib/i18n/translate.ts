import { formatCount } from "@tackwall/contract/format";
import { createInstance } from "i18next";
import { english } from "./english";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const i18n = createInstance();
void i18n.init({
  lng: "en",
  resources: { en: { translation: english } },
  initAsync: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});

export const t = i18n.getFixedT("en");

export type CountedNoun = "shots" | "views" | "buckets" | "followers" | "following";

/** 1 shot, 2.4k views. */
export const counted = (noun: CountedNoun, count: number): string =>
  `${formatCount(count)} ${t(`count.${noun}`, { count })}`;
