import fc from "fast-check";

/** Checks a claim on inputs that are the same in every run. */
export const forAll = <Input>(
  inputs: fc.Arbitrary<Input>,
  check: (input: Input) => unknown,
): Promise<void> =>
  fc.assert(
    fc.asyncProperty(inputs, async (input) => void (await check(input))),
    { seed: 1 },
  );
