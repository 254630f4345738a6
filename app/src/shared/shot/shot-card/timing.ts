export const DOUBLE_TAP_MS = 250;

export const BURST_MS = 700;
