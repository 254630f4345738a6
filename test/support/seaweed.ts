import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { CreateBucketCommand, PutObjectCommand, S3Client } from "@aws-sdk/client-s3";
import { execa } from "execa";
import getPort from "get-port";
import { vi } from "vitest";
import { findProgram } from "#dev/setup/find-programs";
import { inRepository } from "#scripts/paths";
import { randomToken } from "#server/secrets";

const HOST = "127.0.0.1";
const BUCKET = "tackwall";
const PATIENCE = { timeout: 50_000, interval: 100 };
const PARTS = ["master", "volume", "filer", "s3"];
const PORT_FLAGS = PARTS.flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);

export const WEED = findProgram("weed") ?? findProgram(inRepository(".cache/tools/bin/weed"));

export type Store = {
  /** The settings that point a server at it. */
  env: Record<string, string>;
  stop: () => Promise<void>;
};

/** Starts an S3-compatible store with one empty, private bucket. */
export const startSeaweed = async (): Promise<Store> => {
  const dir = await mkdtemp(join(tmpdir(), "tackwall-seaweed-"));
  const credentials = { accessKeyId: "tackwall", secretAccessKey: randomToken() };
  const keys = { accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey };
  const identities = [{ name: "tackwall", credentials: [keys], actions: ["Admin"] }];
  await writeFile(join(dir, "s3.json"), JSON.stringify({ identities }));

  const ports: Record<string, number> = {};
  for (const flag of PORT_FLAGS) ports[flag] = await getPort({ host: HOST });
  const flags = {
    ...ports,
    dir,
    ip: HOST,
    "ip.bind": HOST,
    "master.telemetry": false,
    "master.peers": "none",
    "master.volumeSizeLimitMB": 128,
    "volume.max": 32,
    "volume.minFreeSpace": 0,
    "filer.localSocket": join(dir, "filer.sock"),
    "s3.localSocket": join(dir, "s3.sock"),
    "s3.port.iceberg": 0,
    "s3.config": join(dir, "s3.json"),
  };
  const args = Object.entries(flags).map(([flag, value]) => `-${flag}=${value}`);
  const weed = execa(WEED ?? "weed", [`-logdir=${dir}`, "server", "-s3", ...args], {
    cwd: dir,
    stdio: "ignore",
    reject: false,
  });
  const stop = async (): Promise<void> => {
    weed.kill("SIGKILL");
    await weed;
    // No flag moves these sockets.
    const sockets = PARTS.map(
      (part) => `/tmp/seaweedfs-${part}-grpc-${ports[`${part}.port.grpc`]}.sock`,
    );
    for (const path of [dir, ...sockets]) await rm(path, { recursive: true, force: true });
  };

  const endpoint = `http://${HOST}:${ports["s3.port"]}`;
  const client = new S3Client({
    endpoint,
    credentials,
    region: "us-east-1",
    forcePathStyle: true,
    maxAttempts: 1,
  });
  const write = (): Promise<unknown> =>
    client.send(
      new PutObjectCommand({ Bucket: BUCKET, Key: "ready", Body: Buffer.alloc(1_000_000) }),
    );
  try {
    await vi.waitFor(() => client.send(new CreateBucketCommand({ Bucket: BUCKET })), PATIENCE);
    // A new cluster takes its first file, and only then spends 15 seconds warming up.
    await vi.waitFor(write, PATIENCE);
    await vi.waitFor(write, PATIENCE);
  } catch (error) {
    await stop();
    throw error;
  }
  const env = {
    S3_BUCKET: BUCKET,
    S3_ENDPOINT: endpoint,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  };
  return { env, stop };
};
