import { z } from "zod";

export const ErrorCode = z
  .enum([
    "bad_request",
    "invalid",
    "unauthorized",
    "forbidden",
    "username_required",
    "email_code_required",
    "blocked",
    "suspended",
    "not_found",
    "conflict",
    "too_large",
    "limit_reached",
    "rate_limited",
    "unavailable",
    "internal",
  ])
  .meta({ id: "ErrorCode" });
export type ErrorCode = z.output<typeof ErrorCode>;

export const ErrorReply = z
  .object({
    error: z.object({
      code: ErrorCode,
      message: z.string().describe("Can be shown to a person."),
      fields: z
        .record(z.string(), z.string())
        .optional()
        .describe("A message for each input at fault."),
      link: z
        .object({ email: z.string().nullable(), ticket: z.string() })
        .optional()
        .describe(
          "With `email_code_required`: the address to suggest, and the `linkTicket` to verify it with.",
        ),
    }),
  })
  .meta({ id: "ErrorReply" });
export type ErrorReply = z.output<typeof ErrorReply>;
