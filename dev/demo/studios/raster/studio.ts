import { grid, times } from "#dev/demo/kit/arrange";
import { circle, rect } from "#dev/demo/kit/shapes";
import type { Studio } from "#dev/demo/studio";
import { concrete, openEye, swim, tickets, tileSystem } from "./city";
import { lateSet, nocturnes, sleeve } from "./music";
import { RED, WHITE } from "./palette";

export const raster: Studio = {
  username: "raster",
  profile: {
    displayName: "Büro Raster",
    headline: "Posters for culture",
    location: "Basel",
    bio: "One idea, one grid, as few inks as we can get away with.",
    about: "We make posters for theatres, museums and festivals, and test each from a moving tram.",
    specialties: ["Posters", "Screen printing", "Exhibitions"],
    links: ["raster.example"],
  },
  avatar: [
    rect(0, 0, 100, 100, "#1f3fbf"),
    grid(
      28,
      28,
      3,
      22,
      22,
      times(9, (i) => circle(0, 0, 9, i === 2 ? RED : WHITE)),
    ),
  ],
  buckets: [{ name: "Repeat", description: "Patterns, by anyone.", tags: ["pattern"] }],
  pieces: [lateSet, swim, tileSystem, nocturnes, openEye, concrete, tickets, sleeve],
};
