import { cycle } from "#dev/demo/kit/numbers";
import { arc, pen, rect } from "#dev/demo/kit/shapes";
import type { Studio } from "#dev/demo/studio";
import { daySwitch, like, orbit, typing } from "./interface";
import { CANDY, NIGHT } from "./palette";
import { curves, ripple, titles } from "./studies";

export const loopery: Studio = {
  username: "loopery",
  profile: {
    displayName: "The Loopery",
    headline: "Motion for interfaces",
    location: "Seoul",
    bio: "Small things that move, and end where they began. 반복의 즐거움.",
    about:
      "Loaders, transitions and title sequences, delivered with the curves and timings that your engineers need.",
    specialties: ["Motion design", "Micro-interactions", "Kinetic type"],
    links: ["loopery.example/reel"],
  },
  hire: { workTypes: ["freelance"], remote: true, inMonths: 1, confirmedDaysAgo: 20 },
  avatar: [
    rect(0, 0, 100, 100, NIGHT),
    arc(35, 50, 15, 90, 410, pen(cycle(CANDY, 0), 9)),
    arc(65, 50, 15, 270, 590, pen(cycle(CANDY, 3), 9)),
  ],
  buckets: [
    {
      name: "Wants to move",
      description: "Stills that we would love to animate.",
      tags: ["character", "op art", "stickers"],
    },
  ],
  pieces: [orbit, daySwitch, ripple, typing, titles, like, curves],
};
