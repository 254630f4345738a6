import { createHash } from "node:crypto";
import { shotPath } from "@tackwall/contract/links";
import { beforeAll, expect, test } from "vitest";
import type { ShotRow } from "#server/db/models/shot";
import { about, addShot, changeStanding } from "#test/support/community";
import type { TestMember } from "#test/support/people";
import { useTestSite } from "#test/support/site";
import { readPage } from "#test/support/web-pages";

// Like the stand-in, this site has no web build.
const site = useTestSite();
const open = (path) => readPage(site.url + path);

let marea: TestMember;
let logo: ShotRow;
let poster: ShotRow;
beforeAll(async () => {
  marea = await site.member({
    username: "marea",
    displayName: "Studio Marea",
    headline: "Identity and packaging",
    availableForHire: true,
    links: ["https://marea.example/"],
  });
  const lastYear = new Date(Date.now() - 365 * 86_400_000);
  logo = await addShot(site, marea, { title: "Low Tide", publishedAt: lastYear });
  poster = await addShot(site, marea, {
    title: "Festa",
    category: "print",
    description: "Two inks.",
  });
  await marea.call("setFeatured", { body: { shotIds: [logo.id] } });
});

test("a profile's page describes the designer, and holds what the API gives a visitor", async () => {
  const page = await open("/marea");
  expect(page.status).toBe(200);
  expect(page.title).toBe("Studio Marea (@marea) · Tackwall");
  expect(page.og("description")).toBe("Identity and packaging · Available for work");
  expect([page.canonical, page.og("url")]).toEqual([`${site.url}/marea`, `${site.url}/marea`]);
  expect(page.thing).toMatchObject({
    "@type": "ProfilePage",
    mainEntity: { "@type": "Person", name: "Studio Marea", sameAs: ["https://marea.example/"] },
  });
  expect(page.$("h1").text()).toBe("Studio Marea");
  expect(page.cardLinks).toEqual([logo, poster].map((shot) => `${shotPath(shot)}?in=all`));
  expect(page.data).toEqual({
    page: "profile",
    user: await site.visitor.call("getUser", about(marea)),
    shots: await site.visitor.call("listUserShots", about(marea)),
  });
  expect(page.source).not.toContain(marea.email);
});

test("a category in a profile's link filters its work", async () => {
  const page = await open("/marea?category=print&utm_source=mail");
  expect(page.cardLinks).toEqual([`${shotPath(poster)}?in=print`]);
  expect(page.canonical).toBe(`${site.url}/marea?category=print`);
  expect(page.og("image")).toMatch(/\.jpg\?category=print$/);
  expect((await open("/marea?category=mobile")).$("main").text()).toContain(
    "No shots in this category",
  );
});

test.each(["/Marea", "/@marea", "/%40MAREA/", "/marea%20", "/marea?category=nope&tab=a&tab=b"])(
  "%s is the profile",
  async (path) => {
    expect(await open(path)).toMatchObject({ status: 200, canonical: `${site.url}/marea` });
  },
);

test("a shot opens by its id, whatever the slug", async () => {
  for (const segment of [poster.id, `${poster.id}-an-earlier-title`]) {
    const page = await open(`/shots/${segment}`);
    expect(page.canonical).toBe(`${site.url}/shots/${poster.id}-festa`);
    expect([page.og("title"), page.og("description")]).toEqual([
      "Festa by Studio Marea",
      "Two inks.",
    ]);
    expect(page.thing).toMatchObject({ name: "Festa", creator: { url: `${site.url}/marea` } });
    expect(page.data.shot).toMatchObject({ id: poster.id, viewsCount: 0 });
  }
});

test.each([
  ["/?feed=recent", "/?feed=recent", ["Festa", "Low Tide"]],
  ["/?feed=recent&window=week", "/?feed=recent", ["Festa", "Low Tide"]],
  ["/?category=branding&window=all", "/?category=branding", ["Low Tide"]],
  ["/?feed=nope&window=week&cursor=broken", "/?window=week", ["Festa"]],
  ["/?category=mobile", "/?category=mobile", []],
])("Home at %s is %s", async (path, canonical, titles) => {
  const page = await open(path);
  expect(page.canonical).toBe(site.url + canonical);
  expect(page.data.shots.items.map((shot) => shot.title)).toEqual(titles);
  expect(page.cardLinks).toEqual(page.data.shots.items.map(shotPath));
});

test("Following is left to the app", async () => {
  expect(await open("/?feed=following")).toMatchObject({ status: 200, data: null, cardLinks: [] });
});

test.each([
  ["/nobody", "This profile is unavailable"],
  ["/nobody/followers", "This profile is unavailable"],
  ["/@search", "This profile is unavailable"],
  ["/%E0%A4", "This profile is unavailable"],
  ["/shots/gone-for-good", "This shot is unavailable"],
  ["/shots/%00", "This shot is unavailable"],
  ["/buckets/gone", "This bucket is unavailable"],
  ["/legal/nothing", "This page doesn't exist"],
  ["/marea/nothing/here", "This page doesn't exist"],
])("%s is a 404 that says: %s", async (path, message) => {
  const { status, $ } = await open(path);
  expect(status).toBe(404);
  expect($("main").text()).toContain(message);
  expect($("main a[href='/']").text()).toContain("Browse Popular");
  expect($("meta[name=robots]").attr("content")).toBe("noindex");
});

test("unpublished work and a suspended member have no page or preview", async () => {
  const owner = await site.member();
  const draft = await addShot(site, owner, { status: "processing", publishedAt: null });
  const shot = await addShot(site, owner);
  const statusesOf = (...paths) =>
    Promise.all(paths.map(async (path) => (await open(path)).status));
  expect(await statusesOf(shotPath(draft), `/previews/shots/${draft.id}.jpg`)).toEqual([404, 404]);

  const paths = [`/${owner.username}`, shotPath(shot)];
  expect(await statusesOf(...paths)).toEqual([200, 200]);
  await changeStanding(site, owner, "suspended");
  expect(await statusesOf(...paths)).toEqual([404, 404]);
});

test.each([
  "</script><script>alert(1)</script>",
  `"'><img src=x onerror=alert(1)></title>`,
  "$& $' $` $1 &amp; {{name}} \\u003c",
  "<!--<script> ]]> </style>",
])("%s stays text", async (text) => {
  const long = `${text}\n${text}`;
  const owner = await site.member({ displayName: text, headline: text, location: text, bio: long });
  const shot = await addShot(site, owner, { title: text, altText: text, description: long });
  const [profile, details] = [await open(`/${owner.username}`), await open(shotPath(shot))];

  expect(profile.title).toBe(`${text} (@${owner.username}) · Tackwall`);
  expect(profile.og("description")).toBe(`${text} · ${text} · ${text} ${text}`);
  expect(profile.$(".bio").text()).toBe(long);
  expect(profile.$("article a").attr("aria-label")).toBe(`${text}, by ${text}, ${text}`);
  expect(profile.thing.mainEntity).toMatchObject({ name: text, description: long });
  expect(profile.data.user).toMatchObject({ displayName: text, bio: long });
  expect(details.og("title")).toBe(`${text} by ${text}`);
  expect(details.thing).toMatchObject({ name: text, description: long });
  expect(details.data.shot).toMatchObject({ title: text, description: long });
  for (const { $ } of [profile, details]) {
    expect($("h1").text()).toBe(text);
    expect([$("script").length, $("[onerror]").length]).toEqual([3, 0]);
  }
});

test("the policy allows the page's one inline script by its hash", async () => {
  const { $, headers } = await open("/marea");
  const hash = createHash("sha256").update($("script:not([type])").text()).digest("base64");
  expect(headers.get("content-security-policy")).toContain(`script-src 'self' 'sha256-${hash}';`);
});

test("robots may read the pages and their pictures", async () => {
  const response = await fetch(`${site.url}/robots.txt`);
  expect(response.headers.get("content-type")).toContain("text/plain");
  expect((await response.text()).match(/(?<=Disallow: ).*/g)).toEqual(["/api/auth/", "/search?"]);
});
