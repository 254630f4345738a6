import { noise } from "./kit/numbers";
import type { Piece, Studio } from "./studio";
import { ekmark } from "./studios/ekmark/studio";
import { fold } from "./studios/fold/studio";
import { foxed } from "./studios/foxed/studio";
import { gauge } from "./studios/gauge/studio";
import { kernhaus } from "./studios/kernhaus/studio";
import { loopery } from "./studios/loopery/studio";
import { tallerMango } from "./studios/mango/studio";
import { marea } from "./studios/marea/studio";
import { oda } from "./studios/oda/studio";
import { pocket } from "./studios/pocket/studio";
import { raster } from "./studios/raster/studio";
import { ridgeline } from "./studios/ridgeline/studio";

export type Posting = { studio: Studio; piece: Piece; hoursAgo: number; likes: number };

/** They take turns in Popular in this order, which sets unlike colours side by side. */
export const STUDIOS: Studio[] = [
  marea,
  pocket,
  ridgeline,
  loopery,
  kernhaus,
  raster,
  oda,
  ekmark,
  fold,
  tallerMango,
  gauge,
  foxed,
];

/** The power of age by which Popular divides. */
const GRAVITY = 1.5;

/** In Popular's order. Ages are scattered so that Recent differs, and likes make up for it. */
export const POSTINGS: Posting[] = STUDIOS.flatMap((studio) =>
  studio.pieces.map((piece, turn) => ({ studio, piece, turn })),
)
  .sort((a, b) => a.turn - b.turn)
  .map(({ studio, piece }, rank) => {
    const usualHours = 9 * 1.07 ** rank;
    const hoursAgo = usualHours * (1.55 - noise(rank, 51));
    const likes = Math.round(130 * ((hoursAgo + 2) / (usualHours + 2)) ** GRAVITY);
    return { studio, piece, hoursAgo, likes };
  });
