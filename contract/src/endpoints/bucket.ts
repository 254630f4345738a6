import type { Endpoints } from "@tackwall/contract/endpoint";
import { Bucket, BucketDetails } from "@tackwall/contract/schemas/bucket";
import { Id, IdParams, PageQuery, pageOf, queryParam } from "@tackwall/contract/schemas/common";
import { ShotPage } from "@tackwall/contract/schemas/shot";
import { z } from "zod";

const BucketPage = pageOf(Bucket).meta({ id: "BucketPage" });

const ItemParams = IdParams.extend({ shotId: Id });

export const bucketEndpoints = {
  listMyBuckets: {
    method: "get",
    path: "/buckets",
    summary: "All of the member's buckets, in one page",
    access: "member",
    query: z.object({ shotId: queryParam(Id) }),
    reply: BucketPage,
  },
  listUserBuckets: {
    method: "get",
    path: "/users/:id/buckets",
    summary: "A designer's buckets",
    access: "visitor",
    params: IdParams,
    query: PageQuery,
    reply: BucketPage,
  },
  createBucket: {
    method: "post",
    path: "/buckets",
    summary: "Make a bucket",
    access: "member",
    body: BucketDetails,
    reply: Bucket,
    status: 201,
  },
  getBucket: {
    method: "get",
    path: "/buckets/:id",
    summary: "One bucket",
    access: "visitor",
    params: IdParams,
    reply: Bucket,
  },
  updateBucket: {
    method: "patch",
    path: "/buckets/:id",
    summary: "Rename or describe a bucket",
    access: "member",
    params: IdParams,
    body: BucketDetails.partial(),
    reply: Bucket,
  },
  deleteBucket: {
    method: "delete",
    path: "/buckets/:id",
    summary: "Delete a bucket",
    access: "member",
    params: IdParams,
    reply: Bucket,
  },
  listBucketShots: {
    method: "get",
    path: "/buckets/:id/items",
    summary: "A bucket's shots, latest addition first",
    access: "visitor",
    params: IdParams,
    query: PageQuery,
    reply: ShotPage,
  },
  addToBucket: {
    method: "put",
    path: "/buckets/:id/items/:shotId",
    summary: "Save a shot to a bucket",
    access: "member",
    params: ItemParams,
  },
  removeFromBucket: {
    method: "delete",
    path: "/buckets/:id/items/:shotId",
    summary: "Take a shot out of a bucket",
    access: "member",
    params: ItemParams,
  },
} as const satisfies Endpoints;
