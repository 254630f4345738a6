import type { Endpoint } from "@tackwall/contract/endpoint";
import { z } from "zod";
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
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  // A parse with options is slower and leaves long-lived garbage, so only a refusal gets one.
  const issues = schema.safeParse(input, { error: describeIssue }).error?.issues ?? [];
  const fields: Record<string, string> = {};
  for (const { path, message } of issues.slice(0, MAX_FIELDS)) {
    fields[path.filter((step) => typeof step === "string").join(".") || "body"] ??= message;
  }
  throw new ApiError("invalid", Object.values(fields).join(". "), { fields });
};

/**
 * Many clients write null for an optional field that they have no value for. In a PATCH it empties
 * the field, and is left to be refused where that can't be done.
 */
export const settleNulls = ({ method, body: schema }: Endpoint, body: unknown): unknown => {
  if (!(schema instanceof z.ZodObject && body instanceof Object) || Array.isArray(body))
    return body;
  const standInFor = (field: z.ZodType): unknown =>
    method === "patch"
      ? (["", []].find((empty) => field.safeParse(empty).success) ?? null)
      : undefined;
  const settled: Record<string, unknown> = { ...body };
  for (const [name, field] of Object.entries(schema.shape)) {
    if (settled[name] === null && field instanceof z.ZodOptional) settled[name] = standInFor(field);
  }
  return settled;
};
