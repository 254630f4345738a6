export const LIME = "#b9f26b";
export const PINE = "#10291f";
export const INK = "#15151c";
export const WHITE = "#ffffff";
