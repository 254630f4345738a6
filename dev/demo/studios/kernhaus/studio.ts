import { rect } from "#dev/demo/kit/shapes";
import { italic } from "#dev/demo/kit/type";
import type { Studio } from "#dev/demo/studio";
import { PAPER, RED } from "./palette";
import { broadside, freshDaily, numerals } from "./signs";
import { ampersand, anatomy, italicStudy, sorts, waterfall, weightWave } from "./specimens";

export const kernhaus: Studio = {
  username: "kernhaus",
  profile: {
    displayName: "Kernhaus",
    headline: "Typography, specimens and signs",
    location: "Antwerp",
    bio: "We move letters a hair to the left for a living.",
    about:
      "A typographic workshop with a proofing press in the back. We set specimens, lay out shop signs and teach on Tuesday evenings.",
    specialties: ["Typesetting", "Lettering", "Letterpress", "Teaching"],
    links: ["kernhaus.example", "kernhaus.example/classes"],
  },
  hire: { workTypes: ["freelance"], remote: true, confirmedDaysAgo: 75 },
  avatar: [rect(0, 0, 100, 100, RED), italic.mid("k", 49, 76, 72, PAPER)],
  buckets: [
    {
      name: "Well set",
      description: "Books and pages we would not touch.",
      tags: ["books", "editorial"],
    },
  ],
  pieces: [
    italicStudy,
    freshDaily,
    broadside,
    weightWave,
    ampersand,
    numerals,
    anatomy,
    waterfall,
    sorts,
  ],
};
