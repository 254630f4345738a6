export const INK = "#141414";
export const ACID = "#c8f542";
export const CHALK = "#f2f1ec";
