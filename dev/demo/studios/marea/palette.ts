export const DEEP = "#0e3b4f";
export const SUN = "#ffb84d";
export const CREAM = "#f7edd9";
export const CORAL = "#e8502f";
export const OLIVE = "#2f6b45";
export const ROSE = "#f6b8b0";
export const COBALT = "#1c45a8";
