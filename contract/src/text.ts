import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";

const LINE_BREAKS = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
// Controls, zero-width spaces and lone surrogates arrive with pasted text and mean nothing.
const UNSEEN = /(?![\n\t])[\p{Cc}\p{Cs}\u200b\u2060\ufeff]/gu;
// Joiners, direction marks and fillers matter inside a text, but alone they are a blank.
const BLANK = /^[\s\p{Cf}\u115f\u1160\u2800\u3164\uffa0]+$/u;

/** Counts what a person sees as characters. Hermes lacks `Intl.Segmenter`. */
export const countCharacters = (text: string): number => countGraphemes(text);

export const firstCharacters = (text: string, count: number): string =>
  [...splitGraphemes(text)].slice(0, count).join("");

/** Cleans typed or pasted text, keeping its line breaks. */
export const tidyParagraphs = (text: string): string =>
  text.replace(LINE_BREAKS, "\n").replace(UNSEEN, "").replace(BLANK, "").normalize("NFC").trim();

export const tidyLine = (text: string): string => tidyParagraphs(text).replace(/\s+/g, " ");

/** For names that machines compare: full-width forms, direction marks and case make no difference. */
export const tidyKey = (text: string): string =>
  tidyLine(text.normalize("NFKC").replace(/\p{Cf}/gu, "")).toLowerCase();
