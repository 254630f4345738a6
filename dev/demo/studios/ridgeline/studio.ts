import { circle, rect } from "#dev/demo/kit/shapes";
import type { Studio } from "#dev/demo/studio";
import { aurora, balloons, dunes, tent, tulips, viaduct } from "./land";
import { peak } from "./scenery";
import { lake, lighthouse, whale } from "./water";

export const ridgeline: Studio = {
  username: "ridgeline",
  profile: {
    displayName: "Ridgeline Prints",
    headline: "Landscapes in flat colour",
    location: "Santa Fe",
    bio: "I walk somewhere, sit down, and count the colours.",
    about:
      "Illustration for parks, publishers and railways. Every picture starts outdoors in a pocket sketchbook and ends as layers that a screen printer can use.",
    specialties: ["Editorial illustration", "Murals", "Picture books"],
    links: ["ridgeline.example", "prints.ridgeline.example"],
  },
  hire: { workTypes: ["freelance"], remote: true, confirmedDaysAgo: 12 },
  avatar: [
    rect(0, 0, 100, 100, "#fcc89c"),
    circle(70, 32, 14, "#fff6df"),
    peak(44, 30, 0.26, "#d4573f", "#2d1436"),
  ],
  buckets: [
    {
      name: "Creatures",
      description: "I can't draw animals. These people can.",
      tags: ["animals", "bird", "fox"],
    },
  ],
  pieces: [dunes, tent, lake, lighthouse, viaduct, balloons, whale, tulips, aurora],
};
