import { at } from "#dev/demo/kit/arrange";
import { rect } from "#dev/demo/kit/shapes";
import type { Studio } from "#dev/demo/studio";
import { initial, lodger, natureSeries, spines } from "./books";
import { fox, LINEN, MOSS } from "./cuts";
import { pressMark, spread, stamps } from "./ephemera";

export const foxed: Studio = {
  username: "foxed",
  profile: {
    displayName: "Foxed Press",
    headline: "Books, inside and out",
    location: "Edinburgh",
    bio: "Please judge them by their covers.",
    about:
      "Covers, series and page design for independent publishers. We read the whole manuscript first, so allow us a fortnight before the sketches.",
    specialties: ["Book covers", "Editorial design", "Linocut"],
    links: ["foxedpress.example"],
  },
  avatar: [rect(0, 0, 100, 100, MOSS), at(47, 50, fox(LINEN, MOSS), 0.34)],
  buckets: [
    {
      name: "After dark",
      description: "For the ghost story list.",
      tags: ["night", "lighthouse", "space"],
    },
  ],
  pieces: [natureSeries, lodger, stamps, spread, spines, pressMark, initial],
};
