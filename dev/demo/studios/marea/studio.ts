import { circle, rect } from "#dev/demo/kit/shapes";
import type { Studio } from "#dev/demo/studio";
import { azulejo, bakery, lowTide, salt, stationery, tideLoop } from "./identity";
import { market } from "./market";
import { chocolate, coffee, gelato, honey, oil, sardines, zest } from "./packaging";
import { CREAM, DEEP, SUN } from "./palette";

export const marea: Studio = {
  username: "marea",
  profile: {
    displayName: "Studio Marea",
    headline: "Identity and packaging",
    location: "Lisbon",
    bio: "Marks, type and packs for food and drink makers who want to be picked off the shelf.",
    about:
      "Nine years of identity work, from the first sketch to press checks. Most projects run six to ten weeks.\n\nWe are three people above a net shop in Alcântara, and we taste everything before we draw it.",
    specialties: ["Logo design", "Packaging", "Lettering"],
    links: ["marea.example", "shop.marea.example/prints"],
  },
  hire: { workTypes: ["freelance"], remote: true, inMonths: 2, confirmedDaysAgo: 3 },
  avatar: [
    rect(0, 0, 100, 100, SUN),
    circle(50, 37, 18, CREAM),
    circle(0, 100, 50, DEEP),
    circle(100, 100, 50, DEEP),
  ],
  buckets: [
    {
      name: "Marks we envy",
      description: "Logos that would survive a rubber stamp.",
      tags: ["logo"],
    },
    { name: "Letters", description: "For the next label.", tags: ["lettering", "specimen"] },
    { name: "By the sea", description: "Research, we tell ourselves.", tags: ["sea"] },
    { name: "Studio wall", description: "", tags: ["poster"] },
  ],
  pieces: [
    lowTide,
    sardines,
    zest,
    salt,
    azulejo,
    gelato,
    tideLoop,
    oil,
    market,
    chocolate,
    bakery,
    coffee,
    stationery,
    honey,
  ],
};
