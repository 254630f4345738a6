import { MEGABYTE } from "@tackwall/contract/limits";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import type { Context } from "#server/context";
import { type LinkQuery, readProfileData, readShotData } from "#server/features/web/service";
import { unavailable } from "#server/http/errors";
import { type Faces, openFaces } from "./lettering";
import { cardFactsOf, versionOf } from "./links";
import { renderProfilePreview, renderShotPreview } from "./pictures";

export type Previews = {
  ofProfile: (username: string, query: LinkQuery) => Promise<Buffer>;
  ofShot: (id: string) => Promise<Buffer>;
};

type Render = () => Promise<Buffer>;

const CACHE_BYTES = 8 * MEGABYTE;
const MAX_WAITING = 32;

/** Its subject is read for every request, so nothing that is deleted or hidden comes from the cache. */
export const createPreviews = (context: Context): Previews => {
  const inTurn = pLimit(1);
  const cache = new LRUCache<string, Buffer, Render>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (file) => file.length,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: render }) => {
      if (inTurn.pendingCount >= MAX_WAITING)
        throw unavailable(new Error("Too many previews wait"));
      return inTurn(render);
    },
  });
  let faces: Faces | undefined;

  return {
    ofProfile: async (username, query) => {
      const facts = cardFactsOf(await readProfileData(context, username, query));
      const render: Render = () => {
        faces ??= openFaces();
        return renderProfilePreview(context.storage, facts, faces);
      };
      return cache.forceFetch(versionOf(facts), { context: render });
    },
    ofShot: async (id) => {
      const { media } = (await readShotData(context, id)).shot;
      return cache.forceFetch(media.url, {
        context: () => renderShotPreview(context.storage, media),
      });
    },
  };
};
