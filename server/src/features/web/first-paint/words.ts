/** Fills the `{{name}}` gaps in the wording that is shared with the app. */
export const fill = (wording: string, values: Record<string, string | number>): string =>
  wording.replace(/{{(\w+)}}/g, (_gap, name: string) => String(values[name]));

export const pluralOf = (count: number): "one" | "other" => (count === 1 ? "one" : "other");
