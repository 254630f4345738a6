import type { ReactNode } from "react";
import type { PictureProps } from "./Picture";

const FILL = { position: "absolute", inset: 0, width: "100%", height: "100%" } as const;

/** The browser's own element does all that is needed, for a fraction of expo-image's work per card. */
export const Picture = ({
  uri,
  label = "",
  fit = "cover",
  anchor,
  isMain,
  onDisplay,
}: PictureProps): ReactNode => (
  <img
    // A reused element would show its last picture until the next has come.
    key={uri}
    src={uri}
    alt={label}
    loading={isMain ? "eager" : "lazy"}
    fetchPriority={isMain ? "high" : "auto"}
    draggable={false}
    onLoad={onDisplay}
    style={{ ...FILL, objectFit: fit, objectPosition: anchor }}
  />
);
