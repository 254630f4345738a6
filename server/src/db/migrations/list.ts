import { people } from "./001-people";
import { shots } from "./002-shots";
import { reactions } from "./003-reactions";
import { inbox } from "./004-inbox";
import { counts } from "./005-counts";
import { signIn } from "./006-sign-in";

export type Migration = { name: string; sql: string };

/** In order. Imported statically, so that they travel inside the server's bundle. */
export const MIGRATIONS: readonly Migration[] = [
  { name: "001-people", sql: people },
  { name: "002-shots", sql: shots },
  { name: "003-reactions", sql: reactions },
  { name: "004-inbox", sql: inbox },
  { name: "005-counts", sql: counts },
  { name: "006-sign-in", sql: signIn },
];
