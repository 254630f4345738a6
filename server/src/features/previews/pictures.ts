import { buffer } from "node:stream/consumers";
import { thumbnailAnchor } from "@tackwall/contract/media-rules";
import { FIXED_COLORS, groundOf } from "@tackwall/contract/palette";
import type { Media } from "@tackwall/contract/schemas/shot";
import type { Sharp } from "sharp";
import { notFound } from "#server/http/errors";
import { load } from "#server/media/pixels";
import type { Storage } from "#server/storage/storage";
import type { Faces } from "./lettering";
import { type CardFacts, PREVIEW } from "./links";
import { drawProfileCard } from "./profile-card";

// Some messengers drop a heavier preview.
const MAX_BYTES = 300_000;
const QUALITIES = [88, 70, 45, 20];
const MAX_SOURCE_PIXELS = 16_000_000;

const openFlat = async (storage: Storage, url: string, background: string): Promise<Sharp> => {
  const file = await storage.read(new URL(url).pathname.slice(1));
  if (!file) throw notFound();
  return load(await buffer(file), { autoOrient: true }).flatten({ background });
};

const toJpeg = (picture: Sharp, quality = 95): Promise<Buffer> =>
  picture.jpeg({ quality, chromaSubsampling: "4:4:4" }).toBuffer();

const toLightJpeg = async (picture: Sharp, [quality, ...lower] = QUALITIES): Promise<Buffer> => {
  const file = await toJpeg(picture, quality);
  return file.length < MAX_BYTES || lower.length === 0 ? file : toLightJpeg(picture, lower);
};

export const renderProfilePreview = async (
  storage: Storage,
  facts: CardFacts,
  faces: Faces,
): Promise<Buffer> => {
  const read = async (url: string, ground: string): Promise<Buffer> =>
    toJpeg(await openFlat(storage, url, ground));
  const [avatar, ...works] = await Promise.all([
    facts.avatarUrl ? read(facts.avatarUrl, FIXED_COLORS.light) : undefined,
    ...facts.works.map((work) => read(work.thumbUrl, groundOf(work))),
  ]);
  return toLightJpeg(load(drawProfileCard(facts, { avatar, works }, faces)));
};

/** The whole work on its own ground. The thumbnail stands in for what moves, or is very tall or large. */
export const renderShotPreview = async (storage: Storage, media: Media): Promise<Buffer> => {
  const isShownWhole =
    media.kind === "image" &&
    thumbnailAnchor(media) === "center" &&
    media.width * media.height <= MAX_SOURCE_PIXELS;
  const background = groundOf(media);
  const url = isShownWhole ? (media.lightUrl ?? media.url) : media.thumbUrl;
  const picture = await openFlat(storage, url, background);
  return toLightJpeg(picture.resize({ ...PREVIEW, fit: "contain", background }));
};
