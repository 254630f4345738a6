import {
  KIND_BY_MIME,
  MEDIA_PROBLEMS,
  MEDIA_RULES,
  type MediaPurpose,
  mediaProblem,
  type PixelLimits,
  sniffMime,
} from "@tackwall/contract/media-rules";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { files } from "./files";
import type { MediaFile, PickedFile } from "./media-file";
import { shrinkVideo } from "./shrink-video";

const JPEG_QUALITY = 0.9;
const SHRINK_ROUNDS = 4;

const refuse = (problem: string): never => {
  throw new Error(problem);
};

const encode = async (uri: string, format: SaveFormat, width?: number): Promise<PickedFile> => {
  const context = ImageManipulator.manipulate(uri);
  const image = await (width ? context.resize({ width }) : context).renderAsync();
  const saved = await image.saveAsync({ format, compress: JPEG_QUALITY });
  // A large photo's bitmap takes hundreds of megabytes, which would otherwise wait for a collection.
  context.release();
  image.release();
  return { uri: saved.uri, width: saved.width, height: saved.height };
};

const identify = async (picked: PickedFile): Promise<MediaFile> => {
  const { sizeBytes, head } = await files.inspect(picked.uri);
  if (sizeBytes === 0) refuse(MEDIA_PROBLEMS.empty);
  const mime = sniffMime(head) ?? refuse(MEDIA_PROBLEMS.unsupported);
  if (mime !== "image/heic") return { ...picked, mime, kind: KIND_BY_MIME[mime], sizeBytes };
  return identify(
    await encode(picked.uri, SaveFormat.JPEG).catch(() => refuse(MEDIA_PROBLEMS.heic)),
  );
};

const excessOf = ({ kind, sizeBytes }: MediaFile): number => sizeBytes / MEDIA_RULES.maxBytes[kind];

/** Scales from the original each round, in the format that it came in. */
const shrinkImage = async (original: MediaFile): Promise<MediaFile> => {
  const format = original.mime === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
  let file = original;
  for (let round = 0; round < SHRINK_ROUNDS && excessOf(file) > 1; round++) {
    const width = file.width && Math.floor((0.9 * file.width) / Math.sqrt(excessOf(file)));
    file = await identify(await encode(original.uri, format, width).catch(() => original));
  }
  return file;
};

const shrink = async (file: MediaFile): Promise<MediaFile> =>
  file.kind === "image"
    ? shrinkImage(file)
    : identify({ uri: await shrinkVideo(file.uri), durationSec: file.durationSec });

/** Makes a picked file fit to upload, or rejects with the reason. One that already fits is left untouched. */
export const prepareFile = async (
  picked: PickedFile,
  purpose: MediaPurpose,
  limits?: PixelLimits,
): Promise<MediaFile> => {
  const original = await identify(picked);
  const incurable = mediaProblem({ ...original, purpose, sizeBytes: undefined }, limits);
  const shouldShrink = !incurable && original.kind !== "gif" && excessOf(original) > 1;
  const file = shouldShrink ? { ...(await shrink(original)), wasCompressed: true } : original;
  const problem = incurable ?? mediaProblem({ ...file, purpose }, limits);
  return problem ? refuse(problem) : file;
};
