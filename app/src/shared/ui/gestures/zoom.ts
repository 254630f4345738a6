export type Size = { width: number; height: number };

/** How content lies in its frame: scaled about its centre, then moved from the frame's centre. */
export type Zoom = { scale: number; x: number; y: number };

export type Stage = { frame: Size; content: Size; maxScale: number };

/** Scales about a point given from the frame's centre, and keeps the content's edges from coming loose. */
export const zoomedTo = (
  { frame, content, maxScale }: Stage,
  from: Zoom,
  wanted: number,
  focusX = 0,
  focusY = 0,
): Zoom => {
  "worklet";
  const scale = Math.min(maxScale, Math.max(1, wanted));
  const along = (offset: number, focus: number, side: keyof Size): number => {
    const slack = Math.max(0, (content[side] * scale - frame[side]) / 2);
    return Math.min(slack, Math.max(-slack, focus + ((offset - focus) * scale) / from.scale));
  };
  return { scale, x: along(from.x, focusX, "width"), y: along(from.y, focusY, "height") };
};
