import { LEGAL_PAGES, legalPath } from "@tackwall/contract/links";
import type { Context } from "#server/context";
import { readShell } from "#server/features/web/shell";
import { type Route, rawRoute } from "#server/http/route";
import { presentLegalPage } from "./presenter";

export const legalRoutes = ({ settings, webDir }: Context): Route[] => {
  const shell = readShell(webDir);
  return LEGAL_PAGES.map((page) => {
    const document = presentLegalPage(shell, settings, page);
    return rawRoute("get", legalPath(page), (_request, response) => {
      response.set("Cache-Control", "no-cache").send(document);
    });
  });
};
