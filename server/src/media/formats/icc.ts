type Vector = readonly [number, number, number];
type Matrix = readonly [Vector, Vector, Vector];

/** The x and y of white, red, green and blue. */
export type Chromaticities = readonly number[];

/** The parameters g, a, b, c and d of an ICC parametric curve. */
export type Curve = readonly number[];

const D50: Vector = [0.9642, 1, 0.8249];

/** From XYZ to the eye's cone responses, by columns. */
const BRADFORD: Matrix = [
  [0.8951, -0.7502, 0.0389],
  [0.2664, 1.7135, -0.0685],
  [-0.1614, 0.0367, 1.0296],
];

const three = <Value>(at: (index: 0 | 1 | 2) => Value): [Value, Value, Value] => [
  at(0),
  at(1),
  at(2),
];

const multiply = ([a, b, c]: Matrix, v: Vector): Vector =>
  three((i) => a[i] * v[0] + b[i] * v[1] + c[i] * v[2]);

const determinant = ([a, b, c]: Matrix): number =>
  a[0] * (b[1] * c[2] - b[2] * c[1]) -
  a[1] * (b[0] * c[2] - b[2] * c[0]) +
  a[2] * (b[0] * c[1] - b[1] * c[0]);

const solve = (matrix: Matrix, v: Vector): Vector =>
  three(
    (i) =>
      determinant(three((column) => (column === i ? v : matrix[column]))) / determinant(matrix),
  );

/** The XYZ of full red, green and blue, adapted to the D50 white that ICC profiles assume. */
const colorantsOf = (chromaticities: Chromaticities): Matrix => {
  const pointAt = (index: number): Vector => {
    const [x = 0, y = 0] = chromaticities.slice(2 * index);
    return [x / y, 1, (1 - x - y) / y];
  };
  const [white, primaries] = [pointAt(0), three((i) => pointAt(i + 1))];
  const strengths = solve(primaries, white);
  const [from, to] = [multiply(BRADFORD, white), multiply(BRADFORD, D50)];
  return three((primary) => {
    const cones = multiply(BRADFORD, primaries[primary]);
    return solve(
      BRADFORD,
      three((i) => (strengths[primary] * cones[i] * to[i]) / from[i]),
    );
  });
};

const fields = (...values: (string | number)[]): Buffer => {
  const bytes = Buffer.alloc(4 * values.length);
  for (const [index, value] of values.entries()) {
    if (typeof value === "string") bytes.write(value, 4 * index);
    else bytes.writeInt32BE(value, 4 * index);
  }
  return bytes;
};

const fixedPoint = (values: readonly number[]): number[] =>
  values.map((value) => Math.round(value * 0x10000));

/** A minimal display profile, or undefined when the numbers describe no colour space. */
export const iccProfileFor = (
  space: "RGB " | "GRAY",
  chromaticities: Chromaticities,
  curve: Curve,
): Buffer | undefined => {
  const [rXYZ, gXYZ, bXYZ] = colorantsOf(chromaticities);
  if (![...rXYZ, ...gXYZ, ...bXYZ, ...curve].every((value) => Math.abs(value) < 10))
    return undefined;
  const tags = [
    ...Object.entries({ wtpt: D50, rXYZ, gXYZ, bXYZ }).map(([name, xyz]) => ({
      name,
      data: fields("XYZ ", 0, ...fixedPoint(xyz)),
    })),
    ...["rTRC", "gTRC", "bTRC", "kTRC"].map((name) => ({
      name,
      data: fields("para", 0, 3 << 16, ...fixedPoint(curve)),
    })),
  ];

  const header = Buffer.alloc(128);
  let size = header.length + 4 + 12 * tags.length;
  const table = tags.map(({ name, data }) => {
    size += data.length;
    return fields(name, size - data.length, data.length);
  });
  fields(size, 0, 0x04000000, "mntr", space, "XYZ ", 0, 0, 0, "acsp").copy(header);
  fields(...fixedPoint(D50)).copy(header, 68);
  return Buffer.concat([header, fields(tags.length), ...table, ...tags.map(({ data }) => data)]);
};
