// PostgreSQL's own parser and case folding depend on the database's locale, and it keeps
// "ui/ux" or "next.js" whole. So text is split here, the same way for rows and for queries.

const ACCENTS = /(?<=[\p{sc=Latn}\p{sc=Grek}\p{sc=Cyrl}\p{scx=Arab}\p{sc=Hebr}\p{N}])\p{M}+/gu;
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}ـ]/gu;

/** Letters that Unicode doesn't take apart, as people without that key type them. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ħ: "h",
  ı: "i",
  ς: "σ",
  ی: "ي",
  ى: "ي",
  ک: "ك",
  ʼ: "'",
  ʻ: "'",
};

const SPACELESS =
  "[\\p{scx=Hani}\\p{scx=Hira}\\p{scx=Kana}\\p{sc=Hang}\\p{sc=Thai}\\p{sc=Laoo}\\p{sc=Khmr}\\p{sc=Mymr}]";
const SPACELESS_LETTER = `(?=${SPACELESS})[\\p{L}\\p{N}]\\p{M}*`;
const OTHER_LETTER = `(?!${SPACELESS})[\\p{L}\\p{N}]\\p{M}*`;
const WORDS = new RegExp(`((?:${SPACELESS_LETTER})+)|(?:${OTHER_LETTER})+`, "gu");

// PostgreSQL refuses a lexeme over 2 kB.
const MAX_LEXEME_LENGTH = 100;

const fold = (text: string): string =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(INVISIBLE, "")
    .replace(ACCENTS, "")
    .replace(/\P{ASCII}/gu, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize("NFC");

/** Each word as its lexemes: itself, or each of its characters in a script without spaces. */
const wordsIn = (text: string): string[][] =>
  Array.from(fold(text).matchAll(WORDS), ([word, spaceless]) =>
    spaceless ? [...spaceless] : [[...word].slice(0, MAX_LEXEME_LENGTH).join("")],
  );

/** Adds each word that has an apostrophe once more without it, so that "joes" finds "Joe’s". */
const withJoinedWords = (text: string): string => {
  const joined = text
    .split(/\s/)
    .map((word) => word.split(/['’ʼʻ]/))
    .flatMap((parts) => (parts.length > 1 ? parts.join("") : []));
  return [text, ...joined].join(" ");
};

// An index can't tell weights apart, but it can tell a mark on the lexeme.
const NAME_MARK = "^";

/** A `tsvector` literal. */
export const toSearchVector = (names: string, details: string): string => {
  let position = 0;
  const entries = (text: string, mark: string): string[] =>
    wordsIn(withJoinedWords(text)).flatMap((lexemes) => {
      // The gap keeps a phrase from matching across two words.
      position += 1;
      return lexemes.map((lexeme) => `'${mark}${lexeme}':${position++}`);
    });
  return [...entries(names, NAME_MARK), ...entries(details, "")].join(" ");
};

/** `tsquery` literals that want the beginning of every word. */
export type SearchQuery = { inNames: string; anywhere: string };

const queryFor = (words: string[][]): SearchQuery | undefined => {
  if (words.length === 0) return undefined;
  const phrase = (lexemes: string[], mark: string): string =>
    `${lexemes.map((lexeme) => `'${mark}${lexeme}'`).join(" <-> ")}:*`;
  const everyWord = (marks: string[]): string =>
    words.map((word) => `(${marks.map((mark) => phrase(word, mark)).join(" | ")})`).join(" & ");
  return { inNames: everyWord([NAME_MARK]), anywhere: everyWord([NAME_MARK, ""]) };
};

/** Undefined when the text has no word in it. */
export const toSearchQuery = (text: string): SearchQuery | undefined => queryFor(wordsIn(text));

/** The same for those of its words that begin none of these stored lexemes. */
export const toSearchQueryWithout = (text: string, lexemes: string[]): SearchQuery | undefined => {
  const beginsOne = (start: string): boolean =>
    lexemes.some((lexeme) => lexeme.startsWith(start, lexeme.startsWith(NAME_MARK) ? 1 : 0));
  return queryFor(wordsIn(text).filter((word) => !word.every(beginsOne)));
};
