export const RED = "#d9331f";
export const PAPER = "#f3e9d6";
export const INK = "#181410";
export const PINK = "#f7c3c0";
export const GOLD = "#f0b429";
