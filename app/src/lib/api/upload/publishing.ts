import { api } from "@/lib/api/api";
import { hasStatus, unlessGone } from "@/lib/api/api-error";
import { queryClient, reload } from "@/lib/api/cache/query-client";
import { useRemote } from "@/lib/api/cache/useRemote";
import type { PublishedShot, Shot, UnpublishedShot } from "@/lib/api/generated/types.gen";
import type { ShotDetails } from "@/lib/api/shots";
import { PROCESSING_POLL_MS } from "@/lib/api/shots";
import { t } from "@/lib/i18n/translate";

const PATIENCE_MS = 10 * 60_000;

/** The server holds its reply a little, so a picture's first reply already says that it is published. */
const WAIT = { wait: "true" } as const;

export const createShot = async (
  mediaId: string,
  details: ShotDetails,
  signal: AbortSignal,
): Promise<Shot> =>
  (await api.createShot({ signal, query: WAIT, body: { ...details, mediaId } })).data;

const processAgain = async (id: string, signal: AbortSignal): Promise<Shot> =>
  (await api.retryShot({ signal, path: { id }, query: WAIT, body: {} })).data;

/** Removes an upload and any unpublished shot made from it. Rejects with 409 once that is published. */
export const discardUpload = async (id: string): Promise<void> => {
  await api.discardMedia({ path: { id } }).catch(unlessGone);
  await reload(["unpublished"]);
};

/** Takes an earlier attempt up where it stopped. Gives nothing when its file never arrived. */
export const resumeShot = async (
  mediaId: string,
  details: ShotDetails,
  signal: AbortSignal,
): Promise<Shot | undefined> => {
  const found = await createShot(mediaId, details, signal).catch((error: unknown) => {
    if (!hasStatus(error, 404, 409)) throw error;
  });
  if (!found) {
    await discardUpload(mediaId);
    return undefined;
  }
  // The details may have been edited since the shot was made.
  const { data: shot } = await api.updateShot({ signal, path: { id: found.id }, body: details });
  return shot.status === "failed" ? processAgain(shot.id, signal) : shot;
};

const reloadMyWork = (): Promise<void> =>
  reload(["feed", "recent"], ["designerShots"], ["profile"], ["me"]);

export const untilPublished = async (
  created: Shot,
  signal: AbortSignal,
): Promise<PublishedShot> => {
  let shot = created;
  const deadline = Date.now() + PATIENCE_MS;
  while (shot.status === "processing" && Date.now() < deadline) {
    shot = (await api.getShot({ signal, path: { id: shot.id }, query: WAIT })).data;
  }
  if (shot.status !== "published") throw new Error(shot.failureReason ?? t("upload.slow"));
  queryClient.setQueryData(["shot", shot.id], shot);
  void reload(["unpublished"]);
  void reloadMyWork();
  return shot;
};

/** The member's processing and failed shots, from any of their devices. */
export const useUnpublishedShots = (): UnpublishedShot[] =>
  useRemote(
    ["unpublished"],
    async (signal) => {
      const before = queryClient.getQueryData<UnpublishedShot[]>(["unpublished"]) ?? [];
      const { items } = (await api.listUnpublishedShots({ signal })).data;
      if (items.length < before.length) void reloadMyWork();
      return { data: items };
    },
    {
      refetchInterval: ({ state }) =>
        state.data?.some((shot) => shot.status === "processing") ? PROCESSING_POLL_MS : false,
    },
  ).data ?? [];

export const retryShot = async (id: string): Promise<void> => {
  await api.retryShot({ path: { id }, body: {} });
  await reload(["unpublished"], ["shot", id]);
};
