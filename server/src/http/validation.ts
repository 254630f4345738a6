import type { z } from "zod";
import { ApiError } from "./errors";

const MAX_FIELDS = 20;

const KINDS: Record<string, string> = {
  string: "text",
  number: "a number",
  int: "a whole number",
  boolean: "true or false",
  array: "a list",
  object: "a JSON object",
};

/** Words for the problems that the contract has no message of its own for. */
const describeIssue = (issue: z.core.$ZodRawIssue): string => {
  const name = issue.path?.length ? `“${issue.path.join(".")}”` : "The body";
  if (issue.input === undefined) return `${name} is required`;
  switch (issue.code) {
    case "invalid_type":
      return `${name} must be ${KINDS[issue.expected] ?? issue.expected}`;
    case "invalid_value":
      return `${name} must be one of: ${issue.values.join(", ")}`;
    case "too_big":
      return `${name} is over its limit of ${issue.maximum}`;
    case "too_small":
      return `${name} must be ${issue.inclusive ? "at least" : "more than"} ${issue.minimum}`;
    default:
      return `${name} isn't valid`;
  }
};

/** Gives the tidied input, or throws a 422 with a message for each field at fault. */
export const validate = <Value>(schema: z.ZodType<Value>, input: unknown): Value => {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues.slice(0, MAX_FIELDS)) {
    fields[path.filter((step) => typeof step === "string").join(".") || "body"] ??= message;
  }
  throw new ApiError("invalid", Object.values(fields).join(". "), { fields });
};
