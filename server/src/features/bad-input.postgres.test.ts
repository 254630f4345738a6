import { API } from "@tackwall/contract/api";
import { DEFAULT_LIMITS } from "@tackwall/contract/limits";
import { FEEDS } from "@tackwall/contract/vocabulary";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { z } from "zod";
import { limitVariable } from "#server/settings";
import { sampleRequests } from "#test/support/sample-requests";
import { useTestSite } from "#test/support/site";

// A 429 would hide what the endpoint does with the input.
const rates = Object.keys(DEFAULT_LIMITS).filter((limit) => /Per(Minute|Hour|Day)$/.test(limit));
const site = useTestSite({
  env: Object.fromEntries(rates.map((limit) => [limitVariable(limit), "100000"])),
});

/** Every field gets each of these. */
const ALWAYS = [
  "a\0b",
  "\ud800",
  "z".repeat(3000),
  Number.MAX_SAFE_INTEGER,
  null,
  ["a\0b"],
  { a: {} },
];

const SIGNS = ["", " ", "'", "\\", "%_", "$1 $& $$", "?", ":a", "a:* & !(b | <->", '{"a"}'];
const WORDS = ["__proto__", "constructor", "-1", "1e21", "NaN", "2027-13", "\u202e"];
const LONG = [`e${"\u0301".repeat(1000)}`, "ﷺ".repeat(60), "漢".repeat(900)];
const LISTS = [[[]], Array(2000).fill("a"), Array.from({ length: 2000 }, (_, n) => `a${n}`)];
const AWKWARD = [...SIGNS, ...WORDS, ...LONG, ...LISTS, -1, 0, 0.5, 2 ** 31, 1e308, true];

const anyValue = fc.oneof(
  fc.constantFrom(...AWKWARD),
  fc.constantFrom(...AWKWARD).map((value) => [value]),
  fc.string({ unit: "binary" }),
  fc.jsonValue({ maxDepth: 2 }),
);

const pathsIn = (schema, path) => {
  const inner = schema instanceof z.ZodOptional ? schema.unwrap() : schema;
  return Object.entries(inner?.shape ?? {}).flatMap(([key, field]) => [
    [...path, key],
    ...pathsIn(field, [...path, key]),
  ]);
};

const fieldsOf = (endpoint) =>
  ["params", "query", "body"].flatMap((part) => pathsIn(endpoint[part], [part]));

const withValue = (holder, [key, ...rest], value) => ({
  ...holder,
  [key]: rest.length > 0 ? withValue(holder?.[key], rest, value) : value,
});

/** Node itself refuses a request line over 16 kB. */
const asUrlText = (value) =>
  (typeof value === "string" ? value : JSON.stringify(value)).slice(0, 1200).toWellFormed();

const expectNoFailure = ({ status, error }) => {
  expect([200, 201, 204, 400, 401, 403, 404, 409, 413, 422], error?.message).toContain(status);
  expect(error?.message ?? "").not.toMatch(/undefined|expected|\[object/i);
};

/** Gives a function that sends a well-formed request with one change. */
const senderFor = async (name) => {
  const owner = await site.member();
  // Most requests about a member are refused early when they are about oneself.
  const caller = API[name].path.startsWith("/users/:id") ? await site.member() : owner;
  const sample = sampleRequests(site, owner)[name];
  const isUsedUp =
    API[name].method === "delete" ||
    ["verifyEmailCode", "createShot", "setAvatar", "retryShot"].includes(name);
  let input = await sample();
  return async (change) => {
    const outcome = await caller.request(name, change(input));
    if (isUsedUp && !outcome.error) input = await sample();
    return outcome;
  };
};

const WITH_INPUT = Object.entries(API).filter(([, endpoint]) => fieldsOf(endpoint).length > 0);

describe.each(WITH_INPUT)("%s", (name, endpoint) => {
  test("no value in any field is a 5xx", async () => {
    const send = await senderFor(name);
    const fields = fieldsOf(endpoint);
    const examples = fields.flatMap((path) => ALWAYS.map((value) => [path, value]));
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...fields), anyValue, async (path, value) => {
        const sent = path[0] === "body" ? value : asUrlText(value);
        // These would make it another endpoint's path.
        fc.pre(path[0] !== "params" || !["", ".", ".."].includes(sent));
        expectNoFailure(await send((input) => withValue(input, path, sent)));
      }),
      {
        examples,
        numRuns: examples.length + fields.length * Number(process.env.RUNS_PER_FIELD ?? 8),
      },
    );
  });

  if (endpoint.query?.shape.cursor) {
    test("a broken cursor is a 422, and a made-up one no 5xx", async () => {
      const send = await senderFor(name);
      const withCursor = (feed, cursor) =>
        send((input) => ({ ...input, query: { ...input.query, feed, cursor } }));
      expect((await withCursor("recent", "not a cursor")).error.fields).toHaveProperty("cursor");
      const cursors = fc.stringMatching(/^\d{1,5}\.[0-9a-z]{1,10}(\.[0-9a-z]{1,20})?$/);
      await fc.assert(
        fc.asyncProperty(fc.constantFrom(...FEEDS), cursors, async (...args) =>
          expectNoFailure(await withCursor(...args)),
        ),
        { numRuns: 15, examples: FEEDS.map((feed) => [feed, "9999.zzzzzzzzz.z"]) },
      );
    });
  }

  if (endpoint.body) {
    test("a body that can't be read is refused with the reason", async () => {
      const send = await senderFor(name);
      const answerTo = async (rawBody, headers) => {
        const { status, error } = await send((input) => ({ ...input, rawBody, headers }));
        return `${status} ${error?.message}`;
      };
      expect(await answerTo('{"a":')).toBe("400 The body isn't valid JSON");
      expect(await answerTo(new Uint8Array([0, 255, 254]))).toBe("400 The body isn't valid JSON");
      expect(await answerTo("[".repeat(20_000) + "]".repeat(20_000))).toBe(
        "422 The body must be a JSON object",
      );
      expect(await answerTo("null")).toBe("422 The body must be a JSON object");
      expect(await answerTo(`"${"a".repeat(65_535)}"`)).toBe(
        "413 This request is too large: the limit is 64 kB",
      );
      expect(await answerTo("{}", { "content-encoding": "gzip" })).toMatch(
        /^400 This request can't be read/,
      );
      expect(await answerTo("bio=x", { "content-type": "text/plain" })).toMatch(
        /^400 .*application\/json/,
      );
    });
  }
});
