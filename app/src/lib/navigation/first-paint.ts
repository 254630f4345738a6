import type { PageData } from "@tackwall/contract/first-paint";

/** Only a browser starts from a page that the server drew. */
export const readPageData = (): PageData | undefined => undefined;

export const noteBlocks = (_hasBlocks: boolean): void => {};

export const takeOverFirstPaint = async (): Promise<void> => {};
