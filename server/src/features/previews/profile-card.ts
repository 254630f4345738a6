import { monogramOf } from "@tackwall/contract/format";
import { PALETTES } from "@tackwall/contract/palette";
import { THUMBNAIL_RATIO } from "@tackwall/contract/tokens";
import { WORDING } from "@tackwall/contract/wording";
import { type Html, html } from "#server/html";
import { logoMark } from "#server/logo";
import { drawable, type Faces, letter, type Style, shorten, widthOf, wrap } from "./lettering";
import { type CardFacts, PREVIEW } from "./links";

/** JPEG files. */
export type CardPictures = { avatar?: Buffer; works: Buffer[] };

type Place = { x: number; y: number; width: number; tilt: number };
type Line = { text: string; style: Style; height: number };

const INK = PALETTES.dark;
const MARGIN = 64;
const COLUMN = 430;
const AVATAR = 88;
const NAME_SIZES = [72, 62, 52, 44, 36, 30];
const NAME_HEIGHT = 160;
const HEADLINE_LINES = 2;

const LONE_PLACE: Place = { x: 548, y: 98, width: 592, tilt: 2 };

/** Where the work is pinned, by how much there is. */
const PLACES: Record<number, Place[]> = {
  1: [LONE_PLACE],
  2: [
    { x: 540, y: 44, width: 430, tilt: -2.5 },
    { x: 820, y: 346, width: 330, tilt: 3 },
  ],
  3: [
    { x: 622, y: 36, width: 452, tilt: -1.5 },
    { x: 548, y: 396, width: 276, tilt: 2 },
    { x: 860, y: 388, width: 284, tilt: -2.5 },
  ],
};

const image = (file: Buffer, width: number, height: number): Html =>
  html`<image width="${width}" height="${height}" preserveAspectRatio="xMidYMid slice" href="data:image/jpeg;base64,${file.toString("base64")}"/>`;

const sheet = ({ x, y, width, tilt }: Place, content: (height: number) => Html): Html => {
  const height = width / THUMBNAIL_RATIO;
  return html`
<g transform="translate(${x} ${y}) rotate(${tilt} ${width / 2} ${height / 2})">
  <rect width="${width}" height="${height}" fill="${INK.sunken}" stroke="${INK.rule}" stroke-width="2"/>
  ${content(height)}
  <circle cx="${width / 2}" r="12" fill="${INK.accent}" stroke="${INK.page}" stroke-width="4"/>
</g>`;
};

/** Without work, a sheet with the monogram hangs there. */
const wall = (works: Buffer[], name: string, faces: Faces): Html | Html[] => {
  const places = PLACES[works.length];
  if (places) {
    return works.map((work, index) => {
      const place = places[index] ?? LONE_PLACE;
      return sheet(place, (height) => image(work, place.width, height));
    });
  }
  const style = { face: faces.heading, size: 200, color: INK.soft };
  const monogram = monogramOf(name);
  const left = (LONE_PLACE.width - widthOf(monogram, style)) / 2;
  return sheet(LONE_PLACE, (height) =>
    letter(monogram, left, height / 2 + 0.35 * style.size, style),
  );
};

/** The name at the largest size that fits, and shortened if none does. */
const nameLines = (name: string, faces: Faces): Line[] => {
  const settings = NAME_SIZES.map((size) => {
    const style = { face: faces.heading, size, color: INK.text };
    return wrap(name, style, COLUMN).map((text) => ({ text, style, height: 1.06 * size }));
  });
  const fits = (lines: Line[]): boolean =>
    lines.every(
      ({ text, style, height }) =>
        widthOf(text, style) <= COLUMN && lines.length * height <= NAME_HEIGHT,
    );
  return settings.find(fits) ?? settings.at(-1) ?? [];
};

const headlineLines = (headline: string, faces: Faces): Line[] => {
  const style = { face: faces.body, size: 29, color: INK.soft };
  const lines = wrap(drawable(faces.body, headline), style, COLUMN);
  return [...lines.slice(0, HEADLINE_LINES - 1), lines.slice(HEADLINE_LINES - 1).join(" ")]
    .filter(Boolean)
    .map((text, index) => ({ text, style, height: index === 0 ? 52 : 38 }));
};

const column = (lines: Line[], avatar: Buffer | undefined): Html => {
  const avatarHeight = avatar ? AVATAR + 8 : 0;
  const height = lines.reduce((sum, line) => sum + line.height, avatarHeight);
  const top = (PREVIEW.height - MARGIN - height) / 2;
  let baseline = top + avatarHeight;
  const texts = lines.map(({ text, style, height }) => {
    baseline += height;
    return letter(shorten(text, style, COLUMN), MARGIN, baseline, style);
  });
  return html`
<clipPath id="round"><circle cx="${AVATAR / 2}" cy="${AVATAR / 2}" r="${AVATAR / 2}"/></clipPath>
<g transform="translate(${MARGIN} ${top})" clip-path="url(#round)">${avatar && image(avatar, AVATAR, AVATAR)}</g>
${texts}`;
};

const wordmark = (faces: Faces): Html => html`
<g transform="translate(${MARGIN - 4} ${PREVIEW.height - MARGIN - 20}) scale(1.4)">
  ${logoMark(INK)}
  ${letter(WORDING.common.appName.toUpperCase(), 32, 19, { face: faces.heading, size: 18, color: INK.text })}
</g>`;

/** The card as SVG. A name in a script that the fonts lack gives way to the username. */
export const drawProfileCard = (facts: CardFacts, pictures: CardPictures, faces: Faces): Buffer => {
  const handle = `@${facts.username}`;
  // Greek drops its accents in capitals, and its rules leave other scripts alone.
  const name = drawable(faces.heading, facts.displayName.normalize("NFKC").toLocaleUpperCase("el"));
  const note = (text: string, color: string): Line => ({
    text,
    style: { face: faces.mono, size: 23, color },
    height: 50,
  });
  const lines = [...nameLines(name || handle, faces), ...headlineLines(facts.headline, faces)];
  if (facts.availableForHire) lines.push(note(WORDING.profile.available, INK.good));
  else if (name) lines.push(note(handle, INK.faint));

  return Buffer.from(
    html`<svg xmlns="http://www.w3.org/2000/svg" width="${PREVIEW.width}" height="${PREVIEW.height}">
<rect width="100%" height="100%" fill="${INK.page}"/>
${wall(pictures.works, name || facts.username, faces)}
${column(lines, pictures.avatar)}
${wordmark(faces)}
</svg>`.markup,
  );
};
