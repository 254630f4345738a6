import { inRepository } from "#scripts/paths";
import { buildWeb } from "#scripts/web-build";

export const LOCAL_PUSH = inRepository("dev/app/local-push.ts");

/** The web app with the local push gateway. */
export const buildDevWeb = (): Promise<string> => buildWeb(LOCAL_PUSH);
