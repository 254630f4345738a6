import sql, { type Sql } from "sql-template-tag";

/**
 * EXISTS, as one index look-up for each outer row. Without the offset PostgreSQL may read all of a
 * member's likes or follows instead, which suits the average member but not the keenest.
 */
export const exists = (tableAndCondition: Sql): Sql =>
  sql`EXISTS (SELECT FROM ${tableAndCondition} OFFSET 0)`;
