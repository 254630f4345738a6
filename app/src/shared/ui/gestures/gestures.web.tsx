import { type ReactNode, useEffect, useState } from "react";
import { RetryNotice } from "@/shared/ui/notice/RetryNotice";
import type { CHUNK } from "./chunk";

type Chunk = typeof CHUNK;

// One chunk for all: Metro would move what two chunks share back into the first load.
const load = (): Promise<Chunk | "failed"> =>
  import("./chunk").then(
    (module) => module.CHUNK,
    () => "failed",
  );

const WhenLoaded = ({ draw }: { draw: (chunk: Chunk) => ReactNode }): ReactNode => {
  const [chunk, setChunk] = useState<Chunk | "failed">();
  useEffect(() => void load().then(setChunk), []);
  if (chunk === "failed") return <RetryNotice onRetry={() => load().then(setChunk)} />;
  return chunk && draw(chunk);
};

export const Gestures: Chunk = {
  PanZoom: (props) => <WhenLoaded draw={({ PanZoom }) => <PanZoom {...props} />} />,
  SortableRows: (props) => <WhenLoaded draw={({ SortableRows }) => <SortableRows {...props} />} />,
};
