export const fontFamily = (name: string): string => `${name}, system-ui, sans-serif`;

/** The page itself declares the fonts, as much lighter WOFF2 subsets. */
export const loadFonts = (): Promise<void> => Promise.resolve();
