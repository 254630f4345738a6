export const SLATE = "#0d1524";
export const CYAN = "#3fe0d0";
export const PANEL = "#19253c";
export const AMBER = "#ffc043";
export const CORAL = "#ff6b6b";
export const VIOLET = "#8f83ff";
export const WHITE = "#ffffff";
export const TINTS = [CYAN, AMBER, CORAL, VIOLET];
