import {
  FIRST_PAINT_ID,
  PAGE_DATA_ID,
  type PageData,
  PRESSED_CLASS,
} from "@tackwall/contract/first-paint";

// A member may be shown other work than a visitor, and then the pictures never match.
const PATIENCE_MS = 1500;

export const readPageData = (): PageData | undefined => {
  const json = document.getElementById(PAGE_DATA_ID)?.textContent;
  return json ? JSON.parse(json) : undefined;
};

const nextFrame = (): Promise<number> => new Promise(requestAnimationFrame);

const loadedPicturesIn = (layer: Element): HTMLImageElement[] =>
  [...layer.querySelectorAll("img")].filter(
    ({ complete, naturalWidth }) => complete && naturalWidth,
  );

const isInView = (element: Element): boolean => {
  const { top, bottom } = element.getBoundingClientRect();
  return bottom > 0 && top < window.innerHeight;
};

/** Screens that lie under the current one are hidden. */
const isShown = (element: Element): boolean =>
  getComputedStyle(element).visibility === "visible" && isInView(element);

const hasCaughtUp = (app: Element, paint: Element): boolean => {
  const sources = loadedPicturesIn(app).map(({ src }) => src);
  return (
    app.querySelector("main") !== null &&
    ![...app.querySelectorAll("[role=progressbar]")].some(isShown) &&
    loadedPicturesIn(paint).every((picture) => !isInView(picture) || sources.includes(picture.src))
  );
};

const followScroll = (app: Element, paint: Element): void => {
  const top = paint.querySelector("[data-scrolls]")?.scrollTop;
  if (!top) return;
  const lists = [...app.querySelectorAll("div")].filter(
    (element) => getComputedStyle(element).overflowY === "auto" && isShown(element),
  );
  const list = lists.at(-1);
  if (list) list.scrollTop = top;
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

  app.inert = true;
  const deadline = (await nextFrame()) + PATIENCE_MS;
  do followScroll(app, paint);
  while (!hasCaughtUp(app, paint) && (await nextFrame()) < deadline);

  const focused = paint.querySelector(":focus");
  paint.remove();
  app.inert = false;
  twinOf(app, focused)?.focus();
  twinOf(app, paint.querySelector(`.${PRESSED_CLASS}`))?.click();
};
