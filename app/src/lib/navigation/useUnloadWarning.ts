/** Only a browser can be asked to wait before it closes or reloads a page. */
export const useUnloadWarning = (_isNeeded: boolean): void => {};
