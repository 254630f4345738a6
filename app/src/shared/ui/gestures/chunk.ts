import { PanZoom } from "./PanZoom";
import { SortableRows } from "./SortableRows";

export const CHUNK = { PanZoom, SortableRows };
