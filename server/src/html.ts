/** Markup that is safe to send. Construct one directly only from trusted text. */
export class Html {
  constructor(readonly markup: string) {}
}

type Fragment = Html | string | number | false | null | undefined | readonly Fragment[];

const ENTITIES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

const render = (fragment: Fragment): string => {
  if (fragment instanceof Html) return fragment.markup;
  if (Array.isArray(fragment)) return fragment.map(render).join("");
  if (fragment === false) return "";
  return String(fragment ?? "").replace(/[&<>"']/g, (character) => ENTITIES[character] ?? "");
};

/** A template in which every value stays text, unless it is itself `Html`. */
export const html = (parts: TemplateStringsArray, ...values: Fragment[]): Html =>
  new Html(parts.reduce((markup, part, index) => markup + render(values[index - 1]) + part));
