import { shotPath } from "@tackwall/contract/links";
import sharp from "sharp";
import { expect, test, vi } from "vitest";
import { about, changeStanding } from "#test/support/community";
import { mediaCase } from "#test/support/media-case";
import { download, publishFile } from "#test/support/publishing";
import { useTestSite } from "#test/support/site";
import { readPage } from "#test/support/web-pages";

const site = useTestSite();

const COLORS = {
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  cyan: [0, 255, 255],
  magenta: [255, 0, 255],
};

const filled = (background, width = 800, height = 600) =>
  sharp({ create: { width, height, channels: 4, background } }).png();

const previewOf = async (path) => {
  const file = await download((await readPage(site.url + path)).og("image"));
  expect(await sharp(file).metadata()).toMatchObject({ format: "jpeg", width: 1200, height: 630 });
  expect(file.length).toBeLessThan(300_000);
  return file;
};

/** Which of the colours fill a real part of the picture, the largest first. */
const colorsIn = async (file, colors = COLORS) => {
  const data = await sharp(file).resize(120).raw().toBuffer();
  const areaOf = (rgb) =>
    data.filter(
      (_, at) => at % 3 === 0 && rgb.every((value, i) => Math.abs(data[at + i] - value) < 24),
    ).length;
  return Object.keys(colors)
    .filter((name) => areaOf(colors[name]) > 100)
    .sort((a, b) => areaOf(colors[b]) - areaOf(colors[a]));
};

test("a profile's card shows its first three shots, the first one largest", async () => {
  const ana = await site.member();
  const shown = async (query = "") => colorsIn(await previewOf(`/${ana.username}${query}`));
  expect(await shown()).toEqual([]);

  const shots = [];
  for (const title of Object.keys(COLORS)) {
    const category = title === "yellow" ? "print" : "branding";
    shots.unshift(await publishFile(ana, await filled(title).toBuffer(), { title, category }));
    const colors = await shown();
    expect(colors[0]).toBe(title);
    expect(new Set(colors)).toEqual(new Set(shots.slice(0, 3).map((shot) => shot.title)));
  }
  expect(await shown("?category=print")).toEqual(["yellow"]);

  const before = (await readPage(`${site.url}/${ana.username}`)).og("image");
  await ana.call("setFeatured", { body: { shotIds: [shots[3].id] } });
  expect((await readPage(`${site.url}/${ana.username}`)).og("image")).not.toBe(before);
  expect((await colorsIn(await download(before)))[0]).toBe("blue");
});

test("any name gives a card, and one that the fonts lack gives way to the username", async () => {
  const ana = await site.member();
  const cardFor = async (displayName) => {
    await ana.call("updateMe", { body: { displayName, headline: displayName } });
    const file = await previewOf(`/${ana.username}`);
    const gap = await sharp(file).extract({ left: 504, top: 0, width: 24, height: 630 }).toBuffer();
    expect((await sharp(gap).stats()).channels[0].max, displayName).toBeLessThan(40);
    return file.toString("base64");
  };
  const cardsFor = async (names) => {
    const cards = [];
    for (const name of names) cards.push(await cardFor(name));
    return new Set(cards).size;
  };
  const drawn = [
    "Łucja Nguyễn",
    "Студия Ёж",
    "Ελένη",
    `</svg><a href="x">$& &amp;`,
    "W".repeat(50),
  ];
  expect(await cardsFor([...drawn, "田中"])).toBe(drawn.length + 1);
  expect(await cardsFor(["田中", "استوديو نور", "प्रिया", "👩‍🎨"])).toBe(1);
  expect(await cardsFor(["Ana", "Ana ✨", "𝐀𝐧𝐚"])).toBe(1);
});

test("transparent work gets the ground on which it shows", async () => {
  const mark = filled("black", 400, 300).extend({
    top: 150,
    bottom: 150,
    left: 200,
    right: 200,
    background: "#0000",
  });
  const ana = await site.member();
  const shot = await publishFile(ana, await mark.toBuffer());
  const colors = { ground: [238, 235, 227], mark: [0, 0, 0] };
  expect(await colorsIn(await previewOf(shotPath(shot)), colors)).toEqual(["ground", "mark"]);
  expect(await colorsIn(await previewOf(`/${ana.username}`), colors)).toContain("ground");
});

test.each(["uneven-delays.gif", "very-tall.png"])("%s has a JPEG preview", async (name) => {
  const shot = await publishFile(await site.member(), mediaCase(name));
  expect((await sharp(await previewOf(shotPath(shot))).stats()).entropy).toBeGreaterThan(0);
});

test("grain doesn't make a preview too heavy", async () => {
  const noise = { type: "gaussian", mean: 128, sigma: 60 };
  const grain = sharp({ create: { width: 1200, height: 630, channels: 3, noise } }).png();
  const shot = await publishFile(await site.member(), await grain.toBuffer());
  expect((await previewOf(shotPath(shot))).length).toBeGreaterThan(100_000);
});

test("a preview is drawn once, and is gone with its subject", async () => {
  const ana = await site.member();
  const shot = await publishFile(ana, mediaCase("plain.png"));
  const urls = [`shots/${shot.id}`, `profiles/${ana.username}/any`].map(
    (name) => `${site.url}/previews/${name}.jpg`,
  );
  const reads = vi.spyOn(site.context.storage, "read");
  await Promise.all([...urls, ...urls].map(download));
  await Promise.all(urls.map(download));
  expect(reads).toHaveBeenCalledTimes(2);
  reads.mockRestore();

  await ana.call("deleteShot", about(shot));
  expect((await fetch(urls[0])).status).toBe(404);
  await changeStanding(site, ana, "suspended");
  expect((await fetch(urls[1])).status).toBe(404);
});
