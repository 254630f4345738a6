import type { Endpoints } from "@tackwall/contract/endpoint";
import { FIELDS } from "@tackwall/contract/fields";
import { LIMITS } from "@tackwall/contract/limits";
import { PageQuery, textInput } from "@tackwall/contract/schemas/common";
import { ShotPage } from "@tackwall/contract/schemas/shot";
import { Designer } from "@tackwall/contract/schemas/user";
import { countCharacters } from "@tackwall/contract/text";
import { z } from "zod";

export const searchEndpoints = {
  search: {
    method: "get",
    path: "/search",
    summary: "Find shots and, on the first page, designers",
    access: "visitor",
    query: PageQuery.extend({
      q: textInput(FIELDS.query).refine(
        (q) => countCharacters(q) >= LIMITS.searchMinLength,
        `Type at least ${LIMITS.searchMinLength} characters to search`,
      ),
    }),
    reply: z.object({ designers: z.array(Designer), ...ShotPage.shape }).meta({ id: "SearchPage" }),
  },
} as const satisfies Endpoints;
