import { loadDeferred } from "./deferred";

/** The network is idle while the first screen is drawn. */
export const preloadDeferred = (): void => void loadDeferred();
