import { path, rect } from "#dev/demo/kit/shapes";
import type { Studio } from "#dev/demo/studio";
import { orchard } from "./orchard";
import { WHITE } from "./page";
import { bikeShop, pottery, pricing } from "./shops";
import { architects, conference, lostPage, surf } from "./sites";

export const fold: Studio = {
  username: "fold",
  profile: {
    displayName: "Fold & Field",
    headline: "Websites with one thing to say",
    location: "Melbourne",
    bio: "Quick, bright websites for small shops and big ideas.",
    about:
      "A designer and a developer who share a desk. We write the headline first, and launch most sites within five weeks.",
    specialties: ["Web design", "Online shops", "Copywriting"],
    links: ["foldandfield.example", "foldandfield.example/journal"],
  },
  avatar: [
    rect(0, 0, 100, 100, "#ff8f6b"),
    path("M28 26H72V52L50 74H28Z", WHITE),
    path("M72 52H50V74Z", "#2447d6"),
  ],
  buckets: [
    {
      name: "Hero pictures",
      description: "Illustrators to call for the next home page.",
      tags: ["landscape"],
    },
  ],
  pieces: [bikeShop, surf, orchard, architects, lostPage, conference, pottery, pricing],
};
