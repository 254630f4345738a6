import { setTimeout } from "node:timers/promises";
import { type MediaPurpose, sniffMime } from "@tackwall/contract/media-rules";
import { ShotDetails } from "@tackwall/contract/schemas/shot";
import { ProfileChanges } from "@tackwall/contract/schemas/user";
import pLimit from "p-limit";
import type { LocalServer } from "#dev/local-server";
import type { Context } from "#server/context";
import { updateProfile } from "#server/features/account/service";
import { setAvatar } from "#server/features/avatars/service";
import { createShot, retryShot } from "#server/features/publishing/service";
import { createMedia } from "#server/features/publishing/uploads";
import { DAY, secondsFromNow } from "#server/time";
import { POSTINGS, type Posting, STUDIOS } from "./catalogue";
import { demoAddress } from "./members";
import { render, renderAvatar } from "./render";
import type { Studio } from "./studio";

export type Site = Pick<LocalServer, "url" | "context">;
export type Published = Posting & { id: string; ownerId: string };

const POLL_MS = 250;

const upload = async (
  { url, context }: Site,
  ownerId: string,
  file: Buffer,
  purpose: MediaPurpose,
): Promise<string> => {
  const declared = { mime: sniffMime(file) ?? "", sizeBytes: file.length, purpose };
  const { id, upload: target } = await createMedia(context, ownerId, declared);
  // The site's address may be one that only a phone can reach.
  const address = target.url.replace(context.settings.siteUrl, url);
  const response = await fetch(address, { ...target, body: new Uint8Array(file) });
  if (!response.ok) throw new Error(`A demo upload was refused: ${await response.text()}`);
  return id;
};

const profileOf = ({ profile, hire }: Studio): ProfileChanges => {
  const from = hire?.inMonths ? secondsFromNow(hire.inMonths * 31 * DAY).toISOString() : null;
  return ProfileChanges.parse({
    ...profile,
    ...(hire && { availableForHire: true, availability: { ...hire, from } }),
  });
};

const openStudio = async (site: Site, studio: Studio): Promise<string> => {
  const { context } = site;
  const { username } = studio;
  const [{ id, avatarKey }] = await context.models.User.findCreateFind({
    where: { email: demoAddress(username), username },
  });
  await updateProfile(context, id, profileOf(studio));
  if (!avatarKey) {
    const mediaId = await upload(site, id, await renderAvatar(studio.avatar), "avatar");
    await setAvatar(context, id, { mediaId });
  }
  return id;
};

/** Gives the shot's id. Takes over the shot that an interrupted run left, if there is one. */
const submit = async (site: Site, ownerId: string, { piece }: Posting): Promise<string> => {
  const { context } = site;
  const where = { ownerId, title: piece.title, status: ["processing", "published", "failed"] };
  const earlier = await context.models.Shot.findOne({ where });
  if (earlier) return retryShot(context, ownerId, earlier.id).then(() => earlier.id);
  const mediaId = await upload(site, ownerId, await render(piece), "shot");
  return createShot(context, ownerId, { ...ShotDetails.parse(piece), mediaId });
};

const countPublished = async ({ models }: Context, submitted: Published[]): Promise<number> => {
  const shots = await models.Shot.findAll({
    attributes: ["title", "status", "failureReason"],
    where: { id: submitted.map(({ id }) => id), status: ["processing", "failed"] },
  });
  const failed = shots.find(({ status }) => status === "failed");
  if (failed) throw new Error(`The demo shot "${failed.title}" failed: ${failed.failureReason}`);
  return submitted.length - shots.length;
};

/** Draws every piece and sends it the way that a member's upload goes. */
export const publishCatalogue = async (
  site: Site,
  report: (done: number, total: number) => void,
): Promise<Published[]> => {
  const queue: Omit<Published, "id">[] = [];
  for (const studio of STUDIOS) {
    const ownerId = await openStudio(site, studio);
    queue.push(
      ...POSTINGS.filter((each) => each.studio === studio).map((each) => ({ ...each, ownerId })),
    );
  }
  // Moving pieces take longest to process, so they start first.
  queue.sort((a, b) => Number(!a.piece.motion) - Number(!b.piece.motion));

  const submitted: Published[] = [];
  const isFinished = async (): Promise<boolean> => {
    const done = await countPublished(site.context, [...submitted]);
    report(done, queue.length);
    return done === queue.length;
  };
  const send = async (posting: Omit<Published, "id">): Promise<void> => {
    const id = await submit(site, posting.ownerId, posting);
    submitted.push({ ...posting, id });
    await isFinished();
  };
  const inTurn = pLimit(3);
  await Promise.all(queue.map((posting) => inTurn(send, posting))).finally(inTurn.clearQueue);
  while (!(await isFinished())) await setTimeout(POLL_MS);
  return submitted.sort((a, b) => a.hoursAgo - b.hoursAgo);
};
