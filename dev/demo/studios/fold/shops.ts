import { around, at, clip, mirrored, row, times } from "#dev/demo/kit/arrange";
import { cycle } from "#dev/demo/kit/numbers";
import { button, icon } from "#dev/demo/kit/screens";
import { circle, oval, path, pen, rect, wave } from "#dev/demo/kit/shapes";
import { bold, italic, sans, serif, tall } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { browser, INK, menu, WHITE } from "./page";

const bicycle = [
  mirrored(at(140, 0, [around(16, path("M0 0V-86", pen(INK, 1))), circle(0, 0, 88, pen(INK, 11))])),
  path("M-140 0L-62-122H96L-24 6ZM-24 6L-70-150M140 0L86-156", pen("#f0402f", 12)),
  path("M-98-156h52M86-156l-6-18h40q26 4 14 34", pen(INK, 11)),
  circle(-24, 6, 20, pen(INK, 6, WHITE)),
  path("M-24 6l20 36h18", pen(INK, 6)),
];

const PLANS = [
  { name: "Seed", price: 0, lines: "1 newsletter\n500 readers\nPlain themes", color: WHITE },
  {
    name: "Sprout",
    price: 9,
    lines: "3 newsletters\n5,000 readers\nYour own domain",
    color: "#d5f56e",
  },
  {
    name: "Oak",
    price: 29,
    lines: "No limits\nPaid subscriptions\nA person to call",
    color: "#ffc9e0",
  },
];

const POTS = [
  {
    name: "Bud vase, $38",
    color: "#274b8f",
    outline: "M-14-170h28v56C84-90 70 0 34 0H-34C-70 0-84-90-14-114Z",
  },
  {
    name: "Noodle bowl, $44",
    color: "#c4552d",
    outline: "M-88-92H88Q84-24 32-12V0H-32V-12Q-84-24-88-92Z",
  },
  {
    name: "Tall jar, $72",
    color: "#47613f",
    outline: "M-40-180H40L30-156Q66-146 62-100L46 0H-46L-62-100Q-66-146-30-156Z",
  },
];

export const bikeShop: Piece = {
  title: "Bike shop home page",
  category: "web_design",
  tags: ["landing page", "shop", "bicycle"],
  isFeatured: true,
  description: "They sell one bicycle, so the page shows one bicycle.",
  altText: "A yellow web page with a red bicycle under the words Ride more.",
  ground: "#2447d6",
  draw: () =>
    browser("spoke.example", "#ffd93d", [
      menu("Spoke", ["The bike", "Repairs", "Stories"], INK),
      tall.fit("RIDE MORE", 30, 212, 660, "#2447d6"),
      rect(0, 420, 720, 70, INK),
      at(360, 352, bicycle, 0.73),
      bold("The Commuter. 9.8 kg, $890.", 32, 463, 22, WHITE),
      button("Book a test ride", 528, 435, 160, "#ffd93d", INK),
    ]),
};

export const pottery: Piece = {
  title: "Pottery shop",
  category: "web_design",
  tags: ["shop", "ceramics", "minimal"],
  description: "Each firing sells out in a morning, so the shop is a single shelf.",
  altText: "A shop page with a blue vase, a rust bowl and a green jar under arches.",
  ground: "#c4552d",
  draw: () =>
    browser("slowclay.example", WHITE, [
      menu("Slow Clay", ["Shop", "Classes", "Basket (1)"], INK),
      italic.mid("Still warm from the kiln", 360, 128, 52, INK),
      row(
        136,
        410,
        224,
        POTS.map(({ name, color, outline }) => [
          path("M-104 20V-146a104 104 0 0 1 208 0V20Z", "#f1e2cc"),
          oval(8, 0, 60, 7, "#0002"),
          clip(path(outline, color), [
            rect(-90, -180, 180, 180, color),
            times(2, (i) => path(wave(-96, -72 + i * 16, 16, 4, 12), pen(WHITE, 3))),
            rect(-90, -24, 180, 24, "#d9b78f"),
          ]),
          sans.mid(name, 0, 50, 17, INK),
        ]),
      ),
    ]),
};

export const pricing: Piece = {
  title: "Pricing without asterisks",
  category: "web_design",
  tags: ["pricing", "saas", "cards"],
  description: "Three plans, three lines each. The comparison table went and nobody wrote in.",
  altText: "A green page with three price cards named Seed, Sprout and Oak.",
  ground: "#d5f56e",
  draw: () =>
    browser("postleaf.example/pricing", "#12402e", [
      menu("Postleaf", ["Features", "Pricing", "Sign in"], WHITE),
      serif.mid("Pay as you grow", 360, 128, 60, WHITE),
      row(
        32,
        166,
        224,
        PLANS.map(({ name, price, lines, color }, i) => [
          rect(0, 0, 208, 296, color, 18),
          bold(name, 20, 42, 22, INK),
          icon(cycle(["acorn", "plant", "tree"], i), 168, 38, 42, "#12402e"),
          serif(`$${price}`, 20, 122, 72, INK),
          sans(lines, 20, 166, 16, INK),
          button(`Choose ${name}`, 20, 236, 168, "#12402e", WHITE),
        ]),
      ),
    ]),
};
