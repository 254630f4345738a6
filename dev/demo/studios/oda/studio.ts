import { rect } from "#dev/demo/kit/shapes";
import type { Studio } from "#dev/demo/studio";
import { camera, headphones, radio, synthesiser, watch } from "./devices";
import { chair, kettle, lamp } from "./home";
import { BONE, knob, ORANGE } from "./parts";

export const oda: Studio = {
  username: "oda",
  profile: {
    displayName: "Oda Objects 小田",
    headline: "Everyday things, made to be mended",
    location: "Kyoto",
    bio: "We design one object a year, and number it.",
    about:
      "Our workshop makes its own products and takes no commissions. Spare parts for everything that we have ever sold are on the site.",
    specialties: ["Industrial design", "Furniture"],
    links: ["oda.example", "oda.example/parts"],
    acceptsEnquiries: false,
  },
  avatar: [rect(0, 0, 100, 100, BONE), knob(50, 49, 30, ORANGE, 40)],
  buckets: [],
  pieces: [radio, synthesiser, lamp, kettle, chair, camera, watch, headphones],
};
