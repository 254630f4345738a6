import { lazyChunk } from "@/shared/ui/lazy-chunk/lazy-chunk";
import { AwaitedSection } from "@/shared/ui/lazy-chunk/stand-ins";

const { part } = lazyChunk(() => import("./chunk"));

/** The pieces built on Reanimated and Gesture Handler, which the web loads only when one is shown. */
export const Gestures = {
  PanZoom: part("PanZoom", AwaitedSection),
  SortableRows: part("SortableRows", AwaitedSection),
};
