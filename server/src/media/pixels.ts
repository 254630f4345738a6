import sharp, { type Sharp, type SharpOptions, type WebpOptions } from "sharp";
import { damaged, tooSlow } from "./rejection";
import type { Size } from "./types";

/** 8-bit sRGB, with or without alpha. */
export type Pixels = Size & { data: Buffer; channels: 3 | 4 };

const STEP_SECONDS = 60;

// Each file is seen once, so libvips' cache would only hold on to memory.
sharp.cache(false);

/** The media rules bound the pixel count, in place of sharp's own limit. */
export const load = (file: Buffer, options?: SharpOptions): Sharp =>
  sharp(file, { limitInputPixels: false, ...options }).timeout({ seconds: STEP_SECONDS });

export const blameFile = (error: Error): never => {
  throw error.message.includes("timeout") ? tooSlow() : damaged(error);
};

export const toPixels = async (picture: Sharp): Promise<Pixels> => {
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true }).catch(blameFile);
  return { data, width: info.width, height: info.height, channels: info.channels === 4 ? 4 : 3 };
};

export const fromPixels = ({ data, ...raw }: Pixels): Sharp => load(data, { raw });

/** `smartSubsample` keeps coloured type crisp. */
export const WEBP_OPTIONS = { quality: 85, smartSubsample: true } as const;

export const toWebp = (picture: Sharp, options: WebpOptions = WEBP_OPTIONS): Promise<Buffer> =>
  picture.webp(options).toBuffer().catch(blameFile);
