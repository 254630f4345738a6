import pg from "pg";
import type { Logger } from "pino";
import { type Options, Sequelize } from "sequelize";
import type { Sql } from "sql-template-tag";
import type { Settings } from "#server/settings";
import { listenOn } from "./listener";
import { createSignals, type Listen, type Signals } from "./signals";
import { currentConnection, inTransaction } from "./transactions";

type Query = <Row>(sql: string | Sql, values?: unknown[]) => Promise<Row[]>;

const statementOf = (sql: string | Sql, values?: unknown[]): pg.QueryConfig =>
  typeof sql === "string" ? { text: sql, values } : { text: sql.text, values: sql.values };

/** Queries and models join the transaction that they are called in. */
export type Database = Signals & {
  sequelize: Sequelize;
  /** Runs one statement: a `sql` template, or text with `$1`, `$2`… bound to the values. */
  query: Query;
  /** For hot reads with constant SQL: each connection parses and plans it only once. */
  prepared: Query;
  /** Joins the current transaction, if any. `work` is run again after a deadlock. */
  transaction: <Result>(work: () => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
};

/** Without `listen`, this process must be the database's only client. */
export const createDatabase = (options: Options, listen?: Listen): Database => {
  const sequelize = new Sequelize({
    dialect: "postgres",
    dialectModule: pg,
    logging: false,
    ...options,
  });
  const pool = sequelize.connectionManager;

  const run = async <Row>(statement: pg.QueryConfig): Promise<Row[]> => {
    const joined = currentConnection();
    if (joined) return (await joined.query(statement)).rows;
    const connection = (await pool.getConnection({ type: "write" })) as pg.Client;
    try {
      const { rows } = await connection.query(statement);
      pool.releaseConnection(connection);
      return rows;
    } catch (error) {
      // A failed script may have left its own transaction open.
      await pool.destroyConnection(connection);
      throw error;
    }
  };

  const names = new Map<string, string>();
  const prepared: Query = (...statement) => {
    const { text, values } = statementOf(...statement);
    if (!names.has(text)) names.set(text, `statement_${names.size}`);
    return run({ name: names.get(text), text, values });
  };

  const { stopListening, ...signals } = createSignals(prepared, listen);
  return {
    ...signals,
    sequelize,
    query: (...statement) => run(statementOf(...statement)),
    prepared,
    transaction: (work) => inTransaction(sequelize, work),
    close: async () => {
      await stopListening();
      await sequelize.close();
    },
  };
};

/** Waits are short, so that an outage is answered with a 503 long before the app gives up. */
export const connectDatabase = (
  { databaseUrl, databasePoolSize }: Pick<Settings, "databaseUrl" | "databasePoolSize">,
  log: Logger,
): Database => {
  const config = { connectionString: databaseUrl, connectionTimeoutMillis: 3000, keepAlive: true };
  // pg reads the URL for the pool as well, so that both take `sslmode` and sockets the same way.
  const { host, port, user, password, database, ssl } = new pg.Client(config);
  return createDatabase(
    {
      host,
      port,
      username: user,
      password,
      database,
      dialectOptions: { ...config, ssl },
      pool: { max: databasePoolSize, acquire: 5000, idle: 60_000 },
    },
    listenOn(config, log),
  );
};
