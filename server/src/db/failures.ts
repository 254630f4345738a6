import { ConnectionError } from "sequelize";

// SQLSTATE classes: connection lost, out of resources, shutting down, and a standby's refusal to write.
const OUTAGE_CODES = /^(?:08...|53...|57P0.|25006|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH)$/;
// pg gives no code when its connection ends.
const OUTAGE_MESSAGES = /^Connection terminated|is not queryable$/;

/** Sequelize wraps the driver's error; raw queries throw it as it is. */
const driverError = (error: unknown): NodeJS.ErrnoException | undefined => {
  if (!(error instanceof Error)) return undefined;
  return "parent" in error && error.parent instanceof Error ? error.parent : error;
};

export const isDeadlock = (error: unknown): boolean => driverError(error)?.code === "40P01";

export const isUniqueViolation = (error: unknown): boolean => driverError(error)?.code === "23505";

export const isForeignKeyViolation = (error: unknown): boolean =>
  driverError(error)?.code === "23503";

export const isDatabaseOutage = (error: unknown): boolean => {
  const { code = "", message = "" } = driverError(error) ?? {};
  return (
    error instanceof ConnectionError || OUTAGE_CODES.test(code) || OUTAGE_MESSAGES.test(message)
  );
};
