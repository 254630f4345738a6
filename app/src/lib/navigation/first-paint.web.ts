import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  FIRST_PAINT_ID,
  HAS_BLOCKS_KEY,
  PAGE_DATA_ID,
  type PageData,
  PRESSED_CLASS,
} from "@tackwall/contract/first-paint";

// A member may be shown other work than a visitor, and then the pictures never match.
const PATIENCE_FRAMES = 120;

/** The server draws a visitor's view, so a member who has blocked someone waits for the app's. */
const isWithheld = (): boolean => document.documentElement.hasAttribute("data-blocks");

export const noteBlocks = (hasBlocks: boolean): void => {
  const noting = hasBlocks
    ? AsyncStorage.setItem(HAS_BLOCKS_KEY, "")
    : AsyncStorage.removeItem(HAS_BLOCKS_KEY);
  // A browser that refuses storage doesn't remember the member either.
  noting.catch(() => {});
};

export const readPageData = (): PageData | undefined => {
  const json = document.getElementById(PAGE_DATA_ID)?.textContent;
  return json && !isWithheld() ? JSON.parse(json) : undefined;
};

const nextFrame = (): Promise<number> => new Promise(requestAnimationFrame);

const isInView = (element: Element): boolean => {
  const { top, bottom } = element.getBoundingClientRect();
  return bottom > 0 && top < window.innerHeight;
};

/** Screens that lie under the current one are hidden. */
const isShown = (element: Element): boolean => getComputedStyle(element).visibility === "visible";

const isLoaded = (picture: Element | null): boolean =>
  picture instanceof HTMLImageElement && picture.complete && picture.naturalWidth > 0;

/** Has the app load the pictures that the first paint shows, and says whether it has them all. */
const followPictures = (app: Element, paint: Element): boolean => {
  const shown = [...paint.querySelectorAll("img")]
    // A thumbnail no longer counts once the whole picture covers it.
    .filter((picture) => !isLoaded(picture.nextElementSibling))
    .filter((picture) => isInView(picture.closest("article") ?? picture));
  const twins = [...app.querySelectorAll("img")].filter((twin) =>
    shown.some(({ src }) => src === twin.src),
  );
  // A lazy picture waits for a frame, even when the browser has it.
  for (const twin of twins) twin.loading = "eager";
  return shown.every((picture) =>
    twins.some((twin) => twin.src === picture.src && (isLoaded(twin) || !isLoaded(picture))),
  );
};

const isLoading = (app: Element): boolean =>
  app.querySelector("main") === null ||
  [...app.querySelectorAll("[role=progressbar]")].some((bar) => isShown(bar) && isInView(bar));

/** Scrolls the app's list to where the first paint is, and says whether it was there already. */
const followScroll = (app: Element, paint: Element): boolean => {
  const top = paint.querySelector("[data-scrolls]")?.scrollTop;
  if (!top) return true;
  const list = [...app.querySelectorAll("div")]
    .filter((element) => getComputedStyle(element).overflowY === "auto" && isShown(element))
    .at(-1);
  if (!list) return false;
  const wasThere = Math.abs(list.scrollTop - top) <= 1;
  list.scrollTop = top;
  return wasThere;
};

const nameOf = (control: Element): string | undefined =>
  control.getAttribute("aria-label") ?? control.textContent?.trim();

const twinOf = (app: Element, control: Element | null): HTMLElement | undefined =>
  [...app.querySelectorAll<HTMLElement>("a, button, [role=tab]")].find(
    (twin) => control && nameOf(twin) === nameOf(control) && isShown(twin),
  );

/** Removes the server's drawing once the app's own is under it, keeping its scroll, focus and last press. */
export const takeOverFirstPaint = async (): Promise<void> => {
  const paint = document.getElementById(FIRST_PAINT_ID);
  const app = document.getElementById("root");
  if (!paint || !app) return;
  if (isWithheld()) return paint.remove();

  app.inert = true;
  // A list draws its cards once the effects, this one among them, have run.
  await Promise.resolve();
  for (let frame = 0; frame < PATIENCE_FRAMES; frame++) {
    if (followScroll(app, paint) && !isLoading(app) && followPictures(app, paint)) break;
    await nextFrame();
  }

  const focused = paint.querySelector(":focus");
  paint.remove();
  app.inert = false;
  twinOf(app, focused)?.focus({ preventScroll: true });
  twinOf(app, paint.querySelector(`.${PRESSED_CLASS}`))?.click();
};
