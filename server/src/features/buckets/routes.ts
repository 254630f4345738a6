import { API } from "@tackwall/contract/api";
import type { Context } from "#server/context";
import { type Route, route } from "#server/http/route";
import { listBucketShots, listOwnBuckets, listUserBuckets, readBucket } from "./reads";
import { addToBucket, createBucket, deleteBucket, removeFromBucket, updateBucket } from "./service";

export const bucketRoutes = (context: Context): Route[] => [
  route(API.listMyBuckets, ({ viewer, query }) => listOwnBuckets(context, viewer.id, query.shotId)),
  route(API.listUserBuckets, ({ viewer, params, query }) =>
    listUserBuckets(context, viewer?.id, params.id, query),
  ),
  route(API.getBucket, ({ viewer, params }) => readBucket(context, viewer?.id, params.id)),
  route(API.listBucketShots, ({ viewer, params, query }) =>
    listBucketShots(context, viewer?.id, params.id, query),
  ),
  route(API.createBucket, ({ viewer, body }) => createBucket(context, viewer.id, body)),
  route(API.updateBucket, ({ viewer, params, body }) =>
    updateBucket(context, viewer.id, params.id, body),
  ),
  route(API.deleteBucket, ({ viewer, params }) => deleteBucket(context, viewer.id, params.id)),
  route(API.addToBucket, ({ viewer, params: { id, shotId } }) =>
    addToBucket(context, viewer.id, { bucketId: id, shotId }),
  ),
  route(API.removeFromBucket, ({ viewer, params: { id, shotId } }) =>
    removeFromBucket(context, viewer.id, { bucketId: id, shotId }),
  ),
];
