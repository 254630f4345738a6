import { at, mirrored, times, warp } from "#dev/demo/kit/arrange";
import { circle, leaf, oval, path, pen, type Svg, star } from "#dev/demo/kit/shapes";

export const RUST = "#b8431f";
export const LINEN = "#f2e6cc";
export const MOSS = "#27493a";
export const NAVY = "#1b2a49";
export const GILT = "#e0b04e";
export const PLUM = "#5c2340";

/** Each cut is about 200 across, centred on the origin. */
export const moth = (ink: string, ground: string): Svg => [
  mirrored([
    path("M6 0Q84 0 70 50T6 20Z", ink),
    path("M6-22Q70-76 104-56Q100 14 6 6Z", pen(ground, 3, ink)),
    circle(64, -30, 13, pen(ground, 4)),
    circle(46, 38, 7, ground),
    path("M3-36q6-28 24-34", pen(ink, 3)),
  ]),
  oval(0, 4, 10, 44, pen(ground, 3, ink)),
];

export const fern = (ink: string): Svg => [
  path("M0 100V-84", pen(ink, 3)),
  times(11, (i) =>
    mirrored(
      at(0, 74 - i * 15.5, warp("scale(0.5 1)", leaf(0, 0, 80 - i * 6.2, 0, ink)), 1, 76 - i * 3),
    ),
  ),
  leaf(0, -80, 22, 0, ink),
];

export const sun = (ink: string, ground: string): Svg => [
  star(0, 0, 16, 92, 56, ink),
  circle(0, 0, 48, pen(ground, 3)),
  path("M-30-8q10 10 20 0M10-8q10 10 20 0M-12 22q12 9 24 0", pen(ground, 3)),
];

export const fox = (ink: string, ground: string): Svg => [
  path("M-10 90C110 110 120 10 78-30C84 30 40 40 10 50Z", ink),
  path("M-52-20C-70 30-70 70-56 92H30C44 40 10 0-4-24Z", pen(ground, 3, ink)),
  at(-30, -42, [
    path("M-42-56L-14-30H14L42-56 50 0 0 44-50 0Z", pen(ground, 3, ink)),
    mirrored([path("M44 2Q14 0 3 34Z", ground), path("M12-6l14-5", pen(ground, 4))]),
    circle(0, 40, 6, ink),
  ]),
  path("M-30 40V90", pen(ground, 3)),
];
