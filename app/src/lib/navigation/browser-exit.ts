// Only a browser has ways out of a screen that the navigator isn't asked about.

export const watchBrowserBack = (): void => {};

export const useBrowserBack = (_isHeld: boolean, _onBack: () => void): void => {};

export const useUnloadWarning = (_isHeld: boolean): void => {};

export const afterGoingBack = (next: () => void): void => next();
