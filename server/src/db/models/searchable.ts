import type { Model, ModelStatic } from "sequelize";
import { toSearchVector } from "#server/db/search-terms";

/** The fields that search covers. A match in the `names` outranks one in the `details`. */
type Sources = { names: readonly string[]; details: readonly string[] };

/** Keeps `searchVector` in step with its sources whenever the model writes them. */
export const makeSearchable = (model: ModelStatic<Model>, { names, details }: Sources): void => {
  const isSource = (field: string): boolean => names.includes(field) || details.includes(field);

  model.beforeSave((row) => {
    if (!(row.changed() || []).some(isSource)) return;
    const textOf = (fields: readonly string[]): string =>
      fields.flatMap((field) => row.get(field) ?? []).join(" ");
    row.set("searchVector", toSearchVector(textOf(names), textOf(details)));
  });

  // The vector needs the whole row, which a bulk update doesn't otherwise read.
  model.beforeBulkUpdate((options) => {
    if (options.fields?.map(String).some(isSource)) options.individualHooks = true;
  });
};
