import type { z } from "zod";

export type Environment = Record<string, string | undefined>;

export type EnvironmentReader = {
  /** A wrong value is noted and read as `undefined`, so that the rest are still checked. */
  read: <Value>(name: string, schema: z.ZodType<Value>) => Value;
  isAnySet: (...names: string[]) => boolean;
};

/** Runs `build`, then throws if anything that it read was missing or wrong. Empty counts as unset. */
export const readEnvironment = <Result>(
  environment: Environment,
  build: (reader: EnvironmentReader) => Result,
): Result => {
  const problems: string[] = [];
  const textOf = (name: string): string | undefined => environment[name]?.trim() || undefined;
  const result = build({
    read: <Value>(name: string, schema: z.ZodType<Value>): Value => {
      const { data, error } = schema.safeParse(textOf(name), {
        error: ({ input }) => (input === undefined ? "is missing" : "isn't valid"),
      });
      if (error) problems.push(`${name} ${error.issues[0]?.message}`);
      return data as Value;
    },
    isAnySet: (...names) => names.some(textOf),
  });
  if (problems.length > 0) throw new Error(["Check these settings:", ...problems].join("\n  "));
  return result;
};
