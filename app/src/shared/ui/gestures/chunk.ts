// biome-ignore-all lint/performance/noBarrelFile: Metro would move what several chunks share into the first load.
export { PanZoom } from "./PanZoom";
export { SortableRows } from "./SortableRows";
