import { loadDeferred } from "./deferred";

/** A phone has the code already, and runs it once the first screen is drawn. */
export const preloadDeferred = (): void => void requestIdleCallback(loadDeferred);
