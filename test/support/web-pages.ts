import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";
import { PAGE_DATA_ID } from "@tackwall/contract/first-paint";
import { load } from "cheerio";
import { afterAll } from "vitest";

export const SCRIPT = "/_expo/static/js/web/entry-0123456789abcdef0123456789abcdef.js";
export const SOURCE = "start();";

/** A folder in the shape of Expo's web export. */
export const useSmallWebBuild = (): string => {
  // Builds live below .cache, and static file servers tend to refuse paths with a dot-folder.
  const webDir = mkdtempSync(join(tmpdir(), ".tackwall-web-"));
  for (const [path, content] of Object.entries({
    "/index.html": `<html><head><title>Tackwall</title></head><body><div id="root"></div><script src="${SCRIPT}" defer></script></body></html>`,
    "/favicon.ico": "icon",
    "/fonts/archivo.woff2": "font",
    [SCRIPT]: SOURCE,
    [`${SCRIPT}.br`]: brotliCompressSync(SOURCE),
    [`${SCRIPT}.gz`]: gzipSync(SOURCE),
  })) {
    mkdirSync(dirname(join(webDir, path)), { recursive: true });
    writeFileSync(join(webDir, path), content);
  }
  afterAll(() => rmSync(webDir, { recursive: true }));
  return webDir;
};

/** Fetches a page and parses it as a browser would. */
export const readPage = async (url: string) => {
  const response = await fetch(url);
  const source = await response.text();
  const $ = load(source);
  const json = (selector: string) => JSON.parse($(selector).text() || "null");
  return {
    $,
    source,
    status: response.status,
    headers: response.headers,
    title: $("head title").text(),
    canonical: $("link[rel=canonical]").attr("href"),
    og: (name: string) => $(`meta[property="og:${name}"]`).attr("content") ?? "",
    thing: json('script[type="application/ld+json"]'),
    data: json(`#${PAGE_DATA_ID}`),
    cardLinks: $("article a")
      .toArray()
      .map((link) => link.attribs.href),
  };
};
