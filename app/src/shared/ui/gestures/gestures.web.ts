import { lazy } from "react";

// One chunk for both: Metro would move what two chunks share back into the first load.
const load = (): Promise<typeof import("./chunk")> => import("./chunk");

export const Gestures = {
  PanZoom: lazy(async () => ({ default: (await load()).CHUNK.PanZoom })),
  SortableRows: lazy(async () => ({ default: (await load()).CHUNK.SortableRows })),
};
