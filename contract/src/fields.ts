import { LIMITS } from "./limits";
import { countCharacters, tidyKey, tidyLine, tidyParagraphs } from "./text";

/** The rule of one input. The app's forms and the server's schemas both run it. */
export type Field<Value> = {
  /** The most characters in a text, or the most items in a list. */
  max: number;
  /** Turns what was typed into what is stored. */
  tidy: (typed: Value) => Value;
  /** What is wrong with a tidied value, in words for a person. */
  problem: (value: Value) => string | undefined;
};

export const problemWith = <Value>(field: Field<Value>, typed: Value): string | undefined =>
  field.problem(field.tidy(typed));

// The longest emoji take 15 code units; without a cap one "character" could be any size.
const MAX_UNITS_PER_CHARACTER = 16;

type TextOptions = { tidy?: (typed: string) => string; whenEmpty?: string };

const text = (
  label: string,
  max: number,
  { tidy = tidyLine, whenEmpty }: TextOptions = {},
): Field<string> => ({
  max,
  tidy,
  problem: (value) => {
    if (value === "") return whenEmpty;
    const isTooLong = value.length > max * MAX_UNITS_PER_CHARACTER || countCharacters(value) > max;
    return isTooLong ? `${label} must be ${max} characters or fewer` : undefined;
  },
});

const matching = (field: Field<string>, pattern: RegExp, otherwise: string): Field<string> => ({
  ...field,
  problem: (value) => field.problem(value) ?? (pattern.test(value) ? undefined : otherwise),
});

type ListOptions = { separator?: RegExp; identity?: (item: string) => string };

const list = (
  plural: string,
  max: number,
  item: Field<string>,
  { separator, identity = String }: ListOptions = {},
): Field<string[]> => ({
  max,
  tidy: (typed) => {
    const items = new Map<string, string>();
    for (const part of typed.flatMap((entry) => (separator ? entry.split(separator) : entry))) {
      const value = item.tidy(part);
      if (value !== "" && !items.has(identity(value))) items.set(identity(value), value);
    }
    return [...items.values()];
  },
  problem: (items) =>
    items.length > max ? `Use at most ${max} ${plural}` : items.map(item.problem).find(Boolean),
});

const COMMAS = /[,，、،\n]/;
const COMMAS_OR_NEXT_HASH = /[,，、،\n]|\s(?=[#＃])|[#＃](?=\S)/;
// A colon before a digit starts a port, as in `marea.example:8080`.
const SCHEME = /^[a-z][a-z0-9+.-]*:(?!\d)/i;
const WEB_ADDRESS =
  /^https?:\/\/(?:[\p{L}\p{M}\p{N}_-]+\.)+[\p{L}\p{M}\p{N}-]+\.?(?::\d{1,5})?(?:[/?#]\S*)?$/u;
const EMAIL_ADDRESS =
  /^[a-z0-9!#$%&'*+/=?^_`{|}~-]+(?:\.[a-z0-9!#$%&'*+/=?^_`{|}~-]+)*@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
// What Arabic and Persian number pads type. Each one's value is its last hex digit.
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

const tidyCode = (typed: string): string =>
  tidyKey(typed)
    .replace(/[\s-]/g, "")
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));

const tidyLink = (typed: string): string => {
  const link = tidyLine(typed.replace(DIRECTION_MARKS, ""));
  if (link === "") return link;
  return SCHEME.test(link)
    ? link.replace(SCHEME, (scheme) => scheme.toLowerCase())
    : `https://${link.replace(/^\/\//, "")}`;
};

const tag = text("A tag", 24, {
  tidy: (typed) => tidyLine(typed.replace(/[#＃]/g, "")).toLowerCase(),
});
const specialty = text("A specialty", 30);
const link = matching(
  text("A link", 300, { tidy: tidyLink }),
  WEB_ADDRESS,
  "A link must be an http or https address, like studio.example",
);

export const FIELDS = {
  email: matching(
    text("An e-mail address", 254, { tidy: (typed) => tidyKey(typed).replace(/’/g, "'") }),
    EMAIL_ADDRESS,
    "Enter an e-mail address, like you@studio.example",
  ),
  code: matching(
    text("The code", LIMITS.codeLength, { tidy: tidyCode }),
    /^\d{6}$/,
    "Enter the six digits from the e-mail",
  ),
  username: matching(
    text("A username", 20, { tidy: (typed) => tidyKey(typed).replace(/^@/, "") }),
    /^[a-z0-9_]{3,}$/,
    "A username has 3 to 20 characters: a–z, 0–9 and _",
  ),
  displayName: text("The name", 50, { whenEmpty: "Enter a name" }),
  headline: text("The headline", 60),
  bio: text("The bio", 160, { tidy: tidyParagraphs }),
  location: text("The location", 60),
  about: text("About", 1000, { tidy: tidyParagraphs }),
  specialty,
  specialties: list("specialties", 5, specialty, { separator: COMMAS, identity: tidyKey }),
  link,
  links: list("links", 4, link),
  title: text("The title", 64, { whenEmpty: "Give the shot a title" }),
  description: text("The description", 1000, { tidy: tidyParagraphs }),
  altText: text("The picture's description", 300),
  tag,
  tags: list("tags", 12, tag, { separator: COMMAS_OR_NEXT_HASH }),
  bucketName: text("The bucket's name", 40, { whenEmpty: "Give the bucket a name" }),
  bucketDescription: text("The description", 200, { tidy: tidyParagraphs }),
  message: text("The message", 2000, { tidy: tidyParagraphs, whenEmpty: "Write a message" }),
  reportNote: text("The note", 500, { tidy: tidyParagraphs }),
  query: text("A search", 100),
} as const;
