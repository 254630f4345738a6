// Only a browser has ways out of a screen that the navigator isn't asked about.

export const watchBrowserBack = (): void => {};

export const useBrowserExit = (_isHeld: boolean, _onBack: () => void): void => {};
