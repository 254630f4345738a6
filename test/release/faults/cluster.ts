import { rename } from "node:fs/promises";
import getPort from "get-port";
import { onTestFinished } from "vitest";
import type { Environment } from "#server/environment";
import { createDeployment, type Deployment } from "#test/release/deployment";
import { startSeaweed } from "#test/support/seaweed";
import { type Cable, layCable } from "./cable";

export type StorageKind = "folder" | "s3";

type Store = { env: Environment; cut: () => unknown; mend: () => unknown };

/** Two production servers whose database, mail server and storage can each be taken away. */
export type Cluster = Deployment & {
  urls: string[];
  database: Cable;
  smtp: Cable;
  storage: Store;
  /** Sends one server SIGKILL, and waits until its successor is ready. */
  killServer: (index: number) => Promise<void>;
};

const cableTo = async (url: string): Promise<Cable> => {
  const cable = await layCable(url);
  onTestFinished(cable.close);
  return cable;
};

const folderStore = (dir: string): Store => ({
  env: {},
  cut: () => rename(dir, `${dir}-away`),
  mend: () => rename(`${dir}-away`, dir),
});

const s3Store = async (): Promise<Store> => {
  const seaweed = await startSeaweed();
  onTestFinished(seaweed.stop);
  const cable = await cableTo(seaweed.env.S3_ENDPOINT ?? "");
  return { ...cable, env: { ...seaweed.env, S3_ENDPOINT: cable.url, MEDIA_DIR: undefined } };
};

/** It lasts until the end of the test that starts it. */
export const startCluster = async (storageKind: StorageKind): Promise<Cluster> => {
  const deployment = await createDeployment();
  onTestFinished(deployment.close);
  const database = await cableTo(deployment.env.DATABASE_URL ?? "");
  const smtp = await cableTo(deployment.mailbox.smtpUrl);
  const storage = storageKind === "s3" ? await s3Store() : folderStore(deployment.mediaDir);
  const ports = [deployment.env.PORT, String(await getPort({ host: "127.0.0.1" }))];

  const serve = (index: number): ReturnType<Deployment["serve"]> =>
    deployment.serve({
      ...storage.env,
      PORT: ports[index],
      DATABASE_URL: database.url,
      SMTP_URL: smtp.url,
      LIMIT_WRITES_PER_MINUTE: "1000000",
      LIMIT_UPLOADS_PER_DAY: "1000000",
    });
  const servers = await Promise.all([serve(0), serve(1)]);

  return {
    ...deployment,
    urls: ports.map((port) => `http://127.0.0.1:${port}`),
    database,
    smtp,
    storage,
    killServer: async (index) => {
      await servers[index]?.stop("SIGKILL");
      servers[index] = await serve(index);
    },
  };
};
