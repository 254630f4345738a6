import { CHUNK } from "./chunk";

/** The pieces built on Reanimated and Gesture Handler, which the web loads only when one is shown. */
export const Gestures = CHUNK;
