export const RED = "#e8402a";
export const WHITE = "#f4efe3";
export const BLUE = "#1f3fbf";
export const YELLOW = "#f9c932";
export const BLACK = "#141414";
