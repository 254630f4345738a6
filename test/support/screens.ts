import { expect, type Locator, type Page } from "@playwright/test";
import type { TestSite } from "./site";

type Scope = Page | Locator;
type Name = string | RegExp;

const named = (role: Parameters<Page["getByRole"]>[0]) => (scope: Scope, name: Name) =>
  scope.getByRole(role, { name, exact: true });

export const button = named("button");
export const link = named("link");
export const heading = named("heading");
export const field = named("textbox");
export const toggle = named("switch");
export const profileTab = (page: Page, name: string) => page.getByRole("tab", { name });
export const sheet = (page: Page) => page.getByRole("dialog");
export const toast = (page: Page, message: Name) => page.getByRole("status").getByText(message);

/** Covered screens stay in the page, so text is looked for among what can be seen. */
export const text = (scope: Scope, words: Name) =>
  scope.getByText(words, { exact: true }).filter({ visible: true });

export const navLink = (page: Page, name: string) =>
  page.getByRole("navigation").getByRole("link", { name });

export const cards = (page: Page) => page.locator("#root").getByRole("article");
export const card = (page: Page, title: string) =>
  cards(page).getByRole("link", { name: `${title}, by` });
export const likeButton = (page: Page, title: string) =>
  page.getByRole("button", { name: `Like ${title},` });

/** Opens an address, and waits until the app has taken over from the server's first paint. */
export const visit = async (page: Page, path = page.url()) => {
  await page.goto(path);
  await expect(page.locator("#root").getByRole("main")).toBeVisible();
};

/** The list recycles its cards, so their order in the page isn't the order on screen. */
export const cardTitles = (page: Page) =>
  cards(page)
    .getByRole("link")
    .evaluateAll((links) =>
      links
        .map((element) => ({
          box: element.getBoundingClientRect(),
          title: element.ariaLabel?.split(", by ")[0],
        }))
        .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
        .map(({ title }) => title),
    );

export const expectCards = (page: Page, titles: string[]) =>
  expect.poll(() => cardTitles(page)).toEqual(titles);

/** Scrolls the screen's list if given an offset, and says where it is. */
export const scrollOffset = (page: Page, to?: number) =>
  page.getByRole("main").evaluate((main, top) => {
    const list = [...main.querySelectorAll("div")].find(
      (element) =>
        getComputedStyle(element).overflowY === "auto" &&
        element.checkVisibility({ visibilityProperty: true }),
    );
    if (list && top !== undefined) list.scrollTop = top;
    return list?.scrollTop;
  }, to);

export const scrollTo = (page: Page, offset: number) =>
  expect.poll(() => scrollOffset(page, offset)).toBe(offset);

export const expectOffset = (page: Page, offset: number) =>
  expect.poll(() => scrollOffset(page)).toBe(offset);

export const enterCode = async (page: Page, site: TestSite, email: string) => {
  await field(page, "E-mail").fill(email);
  await button(page, "E-mail me a code").tap();
  await expect(field(page, "Code")).toBeVisible();
  await field(page, "Code").fill(site.mailbox.codeFor(email));
};

export const signInOnScreen = async (page: Page, site: TestSite, email: string) => {
  await enterCode(page, site, email);
  await button(page, "Sign in").tap();
};

export const chooseFile = async (page: Page, buffer: Buffer, from = "Choose from library") => {
  const chooser = page.waitForEvent("filechooser");
  await button(page, from).tap();
  await (await chooser).setFiles({ name: "export", mimeType: "application/octet-stream", buffer });
};

/** Takes a file through Upload's first three steps. */
export const describeShot = async (page: Page, file: Buffer, title: string) => {
  await navLink(page, "Upload").tap();
  await chooseFile(page, file);
  await button(page, "Next").tap();
  await field(page, "Title").fill(title);
  await button(page, "Mobile").tap();
};

/** Keeps matching requests waiting until the returned function is called. */
export const holdRequests = async (page: Page, url: Name) => {
  let release = () => {};
  const released = new Promise<void>((resolve) => {
    release = resolve;
  });
  await page.route(url, (route) => released.then(() => route.continue()));
  return release;
};
