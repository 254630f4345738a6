import { mkdir } from "node:fs/promises";
import { Duplex } from "node:stream";
import { PGlite } from "@electric-sql/pglite";
import { lock } from "proper-lockfile";
import { CommandError } from "#scripts/command-error";
import { createDatabase, type Database } from "#server/db/database";

export type EmbeddedDatabase = Database & {
  /** A copy that `snapshot` can start from. */
  dump: () => Promise<Blob>;
};

type EmbeddedOptions = {
  /** Without one, it lives in memory. */
  dir?: string;
  snapshot?: Blob;
};

const TERMINATE = "X".charCodeAt(0);

/** A socket for the real `pg` driver that leads straight into PGlite, so no port is open. */
const socketTo = (engine: PGlite): Duplex => {
  const socket: Duplex = new Duplex({
    read: () => undefined,
    writev: (chunks, done) => {
      const message = Buffer.concat(chunks.map(({ chunk }) => chunk));
      if (message[0] === TERMINATE) return done();
      // PGlite blocks while it works, so other requests and timers get a turn between statements.
      setImmediate(() =>
        engine.execProtocolRaw(message).then((reply) => {
          socket.push(Buffer.from(reply));
          done();
        }, done),
      );
    },
    final: (done) => {
      socket.push(null);
      done();
    },
  });
  // PGlite has a single session, which each new connection must find as new.
  const connect = async (): Promise<void> => {
    await engine.exec("ROLLBACK");
    await engine.exec("DEALLOCATE ALL");
    socket.emit("connect");
  };
  return Object.assign(socket, {
    setNoDelay: () => undefined,
    connect: () => connect().catch((error) => socket.destroy(error)),
  });
};

/** Two processes on one folder would corrupt it. A killed one's lock lapses within the retries. */
const lockFolder = async (dir: string): Promise<() => Promise<void>> => {
  await mkdir(dir, { recursive: true });
  try {
    const retries = { retries: 24, factor: 1, minTimeout: 500 };
    return await lock(dir, { stale: 10_000, update: 1000, retries });
  } catch (cause) {
    throw new CommandError(
      `Another Tackwall is using ${dir}. Stop it, or set DATA_DIR to another folder.`,
      { cause },
    );
  }
};

/** PostgreSQL inside this process, with nothing to install. */
export const openEmbeddedDatabase = async ({
  dir,
  snapshot,
}: EmbeddedOptions = {}): Promise<EmbeddedDatabase> => {
  const unlock = dir ? await lockFolder(dir) : undefined;
  const engine = await PGlite.create({ dataDir: dir, loadDataDir: snapshot });
  // It has no autovacuum.
  if (dir) await engine.exec("VACUUM ANALYZE");
  const db = createDatabase({
    username: "postgres",
    database: "postgres",
    dialectOptions: { stream: () => socketTo(engine), ssl: false },
    pool: { min: 1, max: 1 },
  });
  return {
    ...db,
    dump: () => engine.dumpDataDir("none"),
    close: async () => {
      await db.close();
      await engine.close();
      await unlock?.();
    },
  };
};
