import { API_PATH } from "@tackwall/contract/links";
import {
  KIND_BY_MIME,
  MEDIA_PROBLEMS,
  type MediaPurpose,
  mediaProblem,
  SNIFF_BYTES,
  sniffMime,
} from "@tackwall/contract/media-rules";
import type { UploadTarget } from "@tackwall/contract/schemas/shot";
import { MEDIA_KINDS, type MediaKind } from "@tackwall/contract/vocabulary";
import sql from "sql-template-tag";
import type { Context } from "#server/context";
import { newId } from "#server/db/ids";
import type { MediaAssetFields } from "#server/db/models/media-asset";
import { ApiError, invalid, notFound } from "#server/http/errors";
import { isSupported } from "#server/media/rejection";
import type { Renditions } from "#server/media/types";
import { keyedHash } from "#server/secrets";
import type { Settings } from "#server/settings";
import { privateFolder } from "#server/storage/keys";
import { DAY } from "#server/time";

/** How long an upload address works. */
export const UPLOAD_SECONDS = DAY;
export const UPLOADS_PATH = `${API_PATH}/uploads`;

const UNKNOWN_MIME = "application/octet-stream";

type Declared = { mime: string; sizeBytes: number; purpose?: MediaPurpose };
export type Upload = Omit<MediaAssetFields, keyof Renditions>;
export type FileType = Pick<Upload, "mime" | "kind">;

export const uploadGone = (): ApiError => notFound("This upload has expired. Send the file again");

export const uploadInUse = (): ApiError =>
  new ApiError("conflict", "This upload is already in use");

export const hasExpired = ({ createdAt }: Upload): boolean =>
  Date.now() - createdAt.getTime() > UPLOAD_SECONDS * 1000;

export const uploadSignature = (settings: Settings, mediaId: string): string =>
  keyedHash(settings, "upload", mediaId);

const kindOf = (mime: string): MediaKind => (isSupported(mime) ? KIND_BY_MIME[mime] : "image");

/** Spares a hopeless upload. An unknown type may be anything, so it gets the largest allowance. */
const refuseEarly = ({ mime, sizeBytes, purpose }: Declared): void => {
  if (sizeBytes === 0) throw invalid("sizeBytes", MEDIA_PROBLEMS.empty);
  const shotKinds = isSupported(mime) ? [KIND_BY_MIME[mime]] : MEDIA_KINDS;
  const kinds = purpose === "avatar" ? (["image"] as const) : shotKinds;
  const problems = kinds.map((kind) => mediaProblem({ kind, sizeBytes }));
  if (problems.every(Boolean)) throw new ApiError("too_large", problems.join(". "));
};

export const createMedia = async (
  { settings, storage, models, rateLimits }: Context,
  ownerId: string,
  declared: Declared,
): Promise<{ id: string; upload: UploadTarget }> => {
  refuseEarly(declared);
  await rateLimits.spend("uploadsPerDay", ownerId);
  const { sizeBytes, purpose } = declared;
  const id = newId();
  const key = `${privateFolder(id)}/original`;
  const type = { mime: UNKNOWN_MIME, kind: kindOf(declared.mime) };
  await models.MediaAsset.create({ id, ownerId, purpose, sizeBytes, originalKey: key, ...type });

  const url =
    (await storage.directUploads?.urlFor({ key, sizeBytes, expiresInSec: UPLOAD_SECONDS })) ??
    `${settings.siteUrl}${UPLOADS_PATH}/${id}/${uploadSignature(settings, id)}`;
  return { id, upload: { url, method: "PUT", headers: { "Content-Type": UNKNOWN_MIME } } };
};

export const readUpload = async ({ db }: Context, id: string): Promise<Upload | undefined> => {
  const [upload] = await db.prepared<Upload>(sql`
    SELECT id, owner_id AS "ownerId", purpose, state, kind, mime, size_bytes AS "sizeBytes",
      original_key AS "originalKey", created_at AS "createdAt"
    FROM media_assets WHERE id = ${id}`);
  return upload;
};

export const findUpload = async (
  context: Context,
  ownerId: string,
  id: string,
): Promise<Upload> => {
  const media = await readUpload(context, id);
  if (media?.ownerId !== ownerId) throw uploadGone();
  return media;
};

/** Makes sure that the whole file is there, and tells its type from its leading bytes. */
export const inspectUpload = async ({ storage }: Context, media: Upload): Promise<FileType> => {
  // A file appears in storage only once all of its declared bytes have arrived.
  const head = await storage.readBytes(media.originalKey, SNIFF_BYTES);
  if (!head) {
    if (hasExpired(media)) throw uploadGone();
    throw new ApiError("conflict", "The file hasn't fully arrived. Upload it again");
  }
  const mime = sniffMime(head) ?? UNKNOWN_MIME;
  return { mime, kind: kindOf(mime) };
};
