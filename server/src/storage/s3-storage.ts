import { Readable } from "node:stream";
import { type Storage, StorageError, type UploadGrant } from "./storage";

export type S3Options = {
  bucket: string;
  region: string;
  /** For a store other than Amazon's. Clients upload to it, so they must be able to reach it. */
  endpoint?: string;
  /** Without these two, the SDK finds credentials in its usual places. */
  accessKeyId?: string;
  secretAccessKey?: string;
  isPathStyle: boolean;
};

const TRANSFER_MS = 120_000;

const fail = (error: unknown): never => {
  throw new StorageError(error);
};

export const createS3Storage = async (options: S3Options): Promise<Storage> => {
  // The SDK takes over 20 MB, which a site that keeps its files in a folder needn't spend.
  const {
    DeleteObjectCommand,
    GetObjectCommand,
    HeadObjectCommand,
    NoSuchKey,
    NotFound,
    PutObjectCommand,
    paginateListObjectsV2,
    S3Client,
  } = await import("@aws-sdk/client-s3");
  const { getSignedUrl } = await import("@aws-sdk/s3-request-presigner");
  const failUnlessMissing = (error: unknown): undefined =>
    error instanceof NoSuchKey || error instanceof NotFound ? undefined : fail(error);

  const { bucket: Bucket, region, endpoint, accessKeyId, secretAccessKey, isPathStyle } = options;
  const client = new S3Client({
    region,
    endpoint,
    forcePathStyle: isPathStyle,
    credentials: accessKeyId && secretAccessKey ? { accessKeyId, secretAccessKey } : undefined,
    // By default a presigned URL carries the checksum of an empty body.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    maxAttempts: 2,
    requestHandler: {
      // Two tries end within the 10 seconds that the app waits. A reply's body may take longer.
      requestTimeout: 3500,
      throwOnRequestTimeout: true,
      socketTimeout: TRANSFER_MS,
      // Each viewer of a video holds a connection, and must not make others queue for one.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });

  const urlFor = ({ key, sizeBytes, expiresInSec }: UploadGrant): Promise<string> => {
    // The length is signed, so the store refuses a file of any other size.
    const command = new PutObjectCommand({ Bucket, Key: key, ContentLength: sizeBytes });
    return getSignedUrl(client, command, { expiresIn: expiresInSec }).catch(fail);
  };
  const sample = await urlFor({ key: "sample", sizeBytes: 1, expiresInSec: 1 });

  const read: Storage["read"] = (Key, range) =>
    client
      .send(
        new GetObjectCommand({
          Bucket,
          Key,
          Range: range && `bytes=${range.start}-${range.end}`,
        }),
      )
      .then(({ Body }) => (Body instanceof Readable ? Body : undefined), failUnlessMissing);

  return {
    sizeOf: (Key) =>
      client
        .send(new HeadObjectCommand({ Bucket, Key }))
        .then((head) => head.ContentLength, failUnlessMissing),

    read,

    readBytes: async (key, count) => {
      const stream = await read(key, { start: 0, end: count - 1 });
      return stream && Buffer.concat(await stream.toArray().catch(fail));
    },

    write: async (Key, content) => {
      const body = Buffer.isBuffer(content)
        ? { Body: content }
        : { Body: content.stream, ContentLength: content.sizeBytes };
      const command = new PutObjectCommand({ Bucket, Key, ...body });
      await client.send(command, { requestTimeout: TRANSFER_MS }).catch(fail);
    },

    removeFolder: async (folder) => {
      try {
        for await (const page of paginateListObjectsV2(
          { client },
          { Bucket, Prefix: `${folder}/` },
        )) {
          for (const { Key } of page.Contents ?? []) {
            await client.send(new DeleteObjectCommand({ Bucket, Key }));
          }
        }
      } catch (error) {
        fail(error);
      }
    },

    directUploads: { origin: new URL(sample).origin, urlFor },
  };
};
