import { Readable } from "node:stream";
import type { Context } from "#server/context";
import { ApiError } from "#server/http/errors";
import { isSameSecret } from "#server/secrets";
import { hasExpired, readUpload, uploadGone, uploadInUse, uploadSignature } from "./uploads";

type Delivery = { id: string; signature: string; body: Readable; announcedBytes?: number };

const wrongSize = (received: number, sizeBytes: number): ApiError =>
  received > sizeBytes
    ? new ApiError(
        "too_large",
        `This file is larger than the ${sizeBytes} bytes that were declared`,
      )
    : new ApiError("invalid", `This file is incomplete: ${received} of ${sizeBytes} bytes arrived`);

async function* exactly(sizeBytes: number, body: Readable): AsyncGenerator<Buffer> {
  let received = 0;
  try {
    // Destroying the body would end the connection before the refusal is sent.
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      received += chunk.length;
      if (received > sizeBytes) break;
      yield chunk;
    }
  } catch (cause) {
    throw new ApiError("bad_request", "The upload was interrupted", { cause });
  }
  if (received !== sizeBytes) throw wrongSize(received, sizeBytes);
}

/** Streams an upload into a store that can't take it directly. */
export const receiveUpload = async (
  context: Context,
  { id, signature, body, announcedBytes }: Delivery,
): Promise<void> => {
  const isSigned = isSameSecret(signature, uploadSignature(context.settings, id));
  const media = isSigned && (await readUpload(context, id));
  if (!media || hasExpired(media)) throw uploadGone();
  if (media.state !== "pending") throw uploadInUse();

  const { originalKey, sizeBytes } = media;
  if (announcedBytes !== undefined && announcedBytes !== sizeBytes) {
    throw wrongSize(announcedBytes, sizeBytes);
  }
  const stream = Readable.from(exactly(sizeBytes, body));
  await context.storage.write(originalKey, { stream, sizeBytes }).catch((error: Error) => {
    throw error.cause instanceof ApiError ? error.cause : error;
  });
};
