import type { Field } from "@tackwall/contract/fields";
import { CATEGORIES } from "@tackwall/contract/vocabulary";
import { z } from "zod";

export const Id = z.string().regex(/^[0-9a-z]{1,32}$/, "This id isn't valid");

export const IdParams = z.object({ id: Id });

export const Timestamp = z.iso.datetime();

export const Count = z.int().nonnegative();

export const Category = z
  .enum(CATEGORIES, { error: `Choose a category: ${CATEGORIES.join(", ")}` })
  .meta({ id: "Category" });

const ruledBy = <Value>(
  field: Field<Value>,
  base: z.ZodType<Value, Value>,
): z.ZodType<Value, Value> =>
  base.overwrite(field.tidy).superRefine((value, context) => {
    const message = field.problem(value);
    if (message) context.addIssue({ code: "custom", message });
  });

export const textInput = (field: Field<string>): z.ZodType<string, string> =>
  ruledBy(field, z.string()).describe(`At most ${field.max} characters, as a person counts them.`);

export const listInput = (field: Field<string[]>): z.ZodType<string[], string[]> =>
  ruledBy(field, z.array(z.string())).describe(`At most ${field.max} items.`);

/** A query parameter that may be missing. Each of the `blanks` counts as that. */
export const queryParam = <Schema extends z.ZodType>(
  schema: Schema,
  blanks: unknown[] = [""],
): z.ZodOptional<z.ZodType<z.output<Schema> | undefined>> =>
  z
    .preprocess((value) => (blanks.includes(value) ? undefined : value), schema.optional())
    .optional();

export const CategoryFilter = queryParam(Category, ["", "all"]);

export const PageQuery = z.object({
  cursor: queryParam(z.string().max(200, "This cursor isn't valid")),
  limit: queryParam(
    z.coerce.number("The limit must be a number").int().min(1, "The limit must be at least 1"),
  ),
});
export type PageQuery = z.output<typeof PageQuery>;

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
