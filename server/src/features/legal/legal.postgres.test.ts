import { LEGAL_PAGES, legalPath } from "@tackwall/contract/links";
import { expect, test } from "vitest";
import { useTestSite } from "#test/support/site";
import { readPage } from "#test/support/web-pages";

const env = {
  OPERATOR_NAME: "Pins & <Needles> Ltd",
  OPERATOR_ADDRESS: "1 Quay Street\nLisbon",
  OPERATOR_EMAIL: "help@pins.example",
};
const site = useTestSite({ env });

test.each(LEGAL_PAGES)("%s names the operator, and its links lead somewhere", async (page) => {
  const { status, $ } = await readPage(site.url + legalPath(page));
  expect(status).toBe(200);
  expect($("main").text()).toContain(env.OPERATOR_NAME);
  expect($("main a[href^=mailto]").attr("href")).toBe("mailto:help@pins.example");
  for (const { attribs } of $("a[href^='/']")) {
    expect((await fetch(site.url + attribs.href)).status, attribs.href).toBe(200);
  }
});

test("the contact page gives the postal address", async () => {
  const { $ } = await readPage(site.url + legalPath("contact"));
  expect($("address").text()).toBe(Object.values(env).join("\n"));
});
