import { arc, path, pen, rect } from "#dev/demo/kit/shapes";
import type { Studio } from "#dev/demo/studio";
import { CYAN, SLATE } from "./palette";
import { solar, thermostat, weatherYear } from "./readings";
import { controls, shiftPlanner, taskBoard } from "./tools";

export const gauge: Studio = {
  username: "gauge",
  profile: {
    displayName: "Gauge Works",
    headline: "Dashboards and design systems",
    location: "Toronto",
    bio: "Software for people who look at it all day.",
    about:
      "Ten years on tools for energy, logistics and food. I sit beside the people who use a screen before I change it.",
    specialties: ["Product design", "Data visualisation", "Design systems"],
    links: ["gaugeworks.example"],
  },
  hire: { workTypes: ["full_time"], remote: false, inMonths: 3, confirmedDaysAgo: 30 },
  avatar: [
    rect(0, 0, 100, 100, SLATE),
    arc(50, 54, 28, 240, 480, pen(CYAN, 9)),
    path("M50 56L62 40", pen("#fff", 7)),
  ],
  buckets: [
    {
      name: "Real knobs",
      description: "What screens can learn from hardware.",
      tags: ["hardware", "audio", "watch"],
    },
  ],
  pieces: [solar, weatherYear, controls, thermostat, taskBoard, shiftPlanner],
};
