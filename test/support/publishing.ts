import type { MediaPurpose } from "@tackwall/contract/media-rules";
import type {
  PublishedShot,
  Shot,
  ShotDetails,
  UploadTarget,
} from "@tackwall/contract/schemas/shot";
import { glob } from "tinyglobby";
import type { Context } from "#server/context";
import type { Client } from "./client";

type Declared = { mime?: string; purpose?: MediaPurpose };

const SETTLE_MS = 60_000;

export const sendFile = ({ url, method, headers }: UploadTarget, file: Buffer): Promise<Response> =>
  fetch(url, { method, headers, body: new Uint8Array(file) });

/** Gives the upload's id. */
export const uploadFile = async (
  member: Client,
  file: Buffer,
  declared?: Declared,
): Promise<string> => {
  const body = { mime: "image/png", sizeBytes: file.length, ...declared };
  const { id, upload } = await member.call("createMedia", { body });
  const response = await sendFile(upload, file);
  if (!response.ok)
    throw new Error(`The upload answered ${response.status}: ${await response.text()}`);
  return id;
};

export const shotBody = (
  mediaId: string,
  details?: Partial<ShotDetails>,
): ShotDetails & { mediaId: string } => ({
  mediaId,
  title: "Harbour identity",
  category: "branding",
  ...details,
});

/** Waits until the shot is published or has failed. */
export const settled = async (member: Client, { id }: { id: string }): Promise<Shot> => {
  const signal = AbortSignal.timeout(SETTLE_MS);
  for (;;) {
    const shot = await member.call("getShot", { params: { id }, query: { wait: "true" } });
    if (shot.status !== "processing") return shot;
    signal.throwIfAborted();
  }
};

/** Gives the shot, published or failed. */
export const submitFile = async (
  member: Client,
  file: Buffer,
  details?: Partial<ShotDetails>,
  declared?: Declared,
): Promise<Shot> => {
  const body = shotBody(await uploadFile(member, file, declared), details);
  return settled(member, await member.call("createShot", { body }));
};

export const publishFile = async (
  ...args: Parameters<typeof submitFile>
): Promise<PublishedShot> => {
  const shot = await submitFile(...args);
  if (shot.status !== "published") throw new Error(`The shot failed: ${shot.failureReason}`);
  return shot;
};

export const download = async (url: string): Promise<Buffer> => {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
};

/** Every file of an upload in the site's folder storage, unfinished ones included. */
export const filesOf = ({ context }: { context: Context }, mediaId: string): Promise<string[]> => {
  const { storage } = context.settings;
  if (storage.kind !== "folder") throw new Error("This site doesn't keep its files in a folder");
  return glob(`*/${mediaId}/**`, { cwd: storage.dir });
};
