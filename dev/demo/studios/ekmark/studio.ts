import { circle, path, rect } from "#dev/demo/kit/shapes";
import type { Studio } from "#dev/demo/studio";
import { ferry, signs, totes } from "./applied";
import { blackLogo, clover, twelveMarks, whiteLogo, wren } from "./marks";
import { ACID, INK } from "./palette";

export const ekmark: Studio = {
  username: "ekmark",
  profile: {
    displayName: "Ek & Mark",
    headline: "Symbols, systems and signs",
    location: "Oslo",
    bio: "We take things away until only the logo is left.",
    about:
      "Two partners, a compass and a ruler. We make identities for transport, culture and finance, and stay until the last sign is on the wall.",
    specialties: ["Logo design", "Wayfinding", "Brand systems"],
    links: ["ekmark.example"],
  },
  avatar: [
    rect(0, 0, 100, 100, ACID),
    path("M26 26H74V50H50V74H26Z", INK),
    circle(65, 65, 10, INK),
  ],
  buckets: [
    {
      name: "Ruler and compass",
      description: "Geometry that earns its keep.",
      tags: ["geometric", "grid"],
    },
  ],
  pieces: [wren, twelveMarks, clover, blackLogo, signs, whiteLogo, ferry, totes],
};
