/** Looks random in [0, 1), but is the same on every machine. */
export const noise = (index: number, salt = 0): number => {
  let bits = Math.imul(index + 1, 0x9e3779b1) ^ Math.imul(salt + 1, 0x7feb352d);
  for (const shift of [16, 13, 15]) bits = Math.imul(bits ^ (bits >>> shift), 0x846ca68b);
  return (bits >>> 0) / 2 ** 32;
};

/** The item at `index`, starting over past the end. */
export const cycle = <Item>(items: readonly Item[], index: number): Item => {
  const item = items[Math.floor(index) % items.length];
  if (item === undefined) throw new RangeError(`Nothing at ${index}`);
  return item;
};

/** A sine wave with a period of 1. */
export const swing = (time: number): number => Math.sin(time * 2 * Math.PI);

/** Goes smoothly from 0 to 1 as `time` goes from `start` to `end`. */
export const ease = (time: number, start = 0, end = 1): number => {
  const part = Math.min(1, Math.max(0, (time - start) / (end - start)));
  return part * part * (3 - 2 * part);
};
