import { readFileSync } from "node:fs";
import { join } from "node:path";
import { Html } from "#server/html";

/** What a page takes from the web build: its head without the title, and the scripts that start the app. */
export type Shell = { head: Html; scripts: Html };

const WITHOUT_BUILD = `<head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"></head>`;

export const readShell = (webDir: string | undefined): Shell => {
  const page = webDir ? readFileSync(join(webDir, "index.html"), "utf8") : WITHOUT_BUILD;
  const head = page.match(/<head>(.*)<\/head>/s)?.[1] ?? "";
  return {
    head: new Html(head.replace(/<title>.*<\/title>/s, "")),
    scripts: new Html(page.match(/<script .*?<\/script>/gs)?.join("") ?? ""),
  };
};
