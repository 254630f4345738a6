import { at } from "#dev/demo/kit/arrange";
import { rect } from "#dev/demo/kit/shapes";
import type { Studio } from "#dev/demo/studio";
import { tiger, toucan } from "./animals";
import { breakfast, stickers, taco } from "./food";
import { mango, PINK } from "./ink";
import { lucha, skull, street } from "./neighbourhood";

export const tallerMango: Studio = {
  username: "mango",
  profile: {
    displayName: "Taller Mango",
    headline: "Characters with thick outlines",
    location: "Ciudad de México",
    bio: "If it holds still, we put a face on it.",
    about:
      "Two sisters who draw mascots, stickers and picture books. We work in Spanish and English, and never in beige.",
    specialties: ["Character design", "Stickers", "Icons"],
    links: ["tallermango.example"],
  },
  hire: { workTypes: ["freelance"], remote: false, confirmedDaysAgo: 8 },
  avatar: [rect(0, 0, 100, 100, PINK), at(48, 52, mango, 0.38)],
  buckets: [{ name: "Hungry", description: "Do not open before lunch.", tags: ["food"] }],
  pieces: [tiger, stickers, lucha, street, toucan, breakfast, skull, taco],
};
