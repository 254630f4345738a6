import { at } from "#dev/demo/kit/arrange";
import { rect, type Svg } from "#dev/demo/kit/shapes";
import { PANEL } from "./palette";

export const panel = (
  x: number,
  y: number,
  width: number,
  height: number,
  content: Svg,
  color = PANEL,
): Svg => at(x, y, [rect(0, 0, width, height, color, 20), content]);
