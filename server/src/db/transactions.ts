import { AsyncLocalStorage } from "node:async_hooks";
import type pg from "pg";
import { Sequelize, type Transaction } from "sequelize";
import { isDeadlock } from "./failures";

const MAX_TRIES = 4;

type OpenTransaction = Transaction & { connection: pg.Client };

const scope = new AsyncLocalStorage<Map<string, OpenTransaction | null>>();

Sequelize.useCLS({
  run: (work: () => void) => scope.run(new Map(), work),
  bind: AsyncLocalStorage.bind,
  get: (key: string) => scope.getStore()?.get(key),
  set: (key: string, value: OpenTransaction | null) => scope.getStore()?.set(key, value),
});

export const currentTransaction = (): OpenTransaction | undefined =>
  scope.getStore()?.get("transaction") ?? undefined;

export const currentConnection = (): pg.Client | undefined => currentTransaction()?.connection;

/** Runs `action` when the current transaction commits, or at once outside one. */
export const onceCommitted = (action: () => void): void => {
  const transaction = currentTransaction();
  if (transaction) transaction.afterCommit(() => void action());
  else action();
};

export const inTransaction = async <Result>(
  sequelize: Sequelize,
  work: () => Promise<Result>,
): Promise<Result> => {
  if (currentTransaction()) return work();
  for (let tries = 1; ; tries++) {
    try {
      return await sequelize.transaction(work);
    } catch (error) {
      if (tries === MAX_TRIES || !isDeadlock(error)) throw error;
    }
  }
};
