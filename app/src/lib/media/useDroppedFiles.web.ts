import { useEffect, useState } from "react";
import { receiveBlob } from "./blobs";
import type { PickedFile } from "./media-file";
import type { DropState } from "./useDroppedFiles";

export const useDroppedFiles = (onFile: (file: Promise<PickedFile>) => void): DropState => {
  const [state, setState] = useState<DropState>("ready");

  useEffect(() => {
    const listening = new AbortController();
    const take = (event: Event, data: DataTransfer | null): void => {
      const file = data?.files[0];
      setState("ready");
      if (!file) return;
      event.preventDefault();
      onFile(receiveBlob(file));
    };
    const hover = (event: DragEvent): void => {
      event.preventDefault();
      setState("hovering");
    };
    const options = { signal: listening.signal };
    window.addEventListener("dragover", hover, options);
    window.addEventListener("dragleave", () => setState("ready"), options);
    window.addEventListener("drop", (event) => take(event, event.dataTransfer), options);
    window.addEventListener("paste", (event) => take(event, event.clipboardData), options);
    return () => listening.abort();
  }, [onFile]);

  return state;
};
