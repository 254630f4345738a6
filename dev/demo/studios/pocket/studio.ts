import { circle, path, rect } from "#dev/demo/kit/shapes";
import type { Studio } from "#dev/demo/studio";
import { budget, plantCare, weather } from "./everyday";
import { noodles, player, watchFaces } from "./leisure";
import { LIME, PINE } from "./palette";
import { boardingPass, planner } from "./travel";

export const pocket: Studio = {
  username: "pocket",
  profile: {
    displayName: "Pocket Office",
    headline: "Apps for one thumb",
    location: "Lagos",
    bio: "Phone apps that work in bright sun, on a slow line, with your other hand full.",
    about:
      "I have designed payment, travel and health apps for seven years, and test each on the cheapest phone in the shop. I'd like to join a team that ships weekly.",
    specialties: ["iOS", "Android", "Prototyping", "User research", "Design systems"],
    links: [
      "pocketoffice.example",
      "pocketoffice.example/cv",
      "notes.pocketoffice.example",
      "talks.example/pocket",
    ],
  },
  hire: { workTypes: ["freelance", "full_time"], remote: true, confirmedDaysAgo: 1 },
  avatar: [
    rect(0, 0, 100, 100, PINE),
    circle(50, 38, 14, "#fff"),
    path("M26 40H74V58a24 22 0 0 1-48 0Z", LIME),
  ],
  buckets: [
    {
      name: "Numbers made clear",
      description: "Charts to show in the next review.",
      tags: ["chart", "dashboard"],
    },
  ],
  pieces: [budget, weather, player, boardingPass, watchFaces, plantCare, planner, noodles],
};
