import { FIRST_PAINT_ID, PRESSED_CLASS } from "@tackwall/contract/first-paint";
import {
  AVATAR_SIZE,
  BORDER,
  CARD_GAP,
  COLUMN_STEPS,
  ICON_SIZE,
  OPACITY,
  RADIUS,
  SHOT_LAYOUT,
  SIZE,
  SPACE,
  THUMBNAIL_RATIO,
  TYPE_SCALE,
  WIDE_FROM,
} from "@tackwall/contract/tokens";
import { typeRules } from "#server/features/web/theme-styles";

const { xxs, xs, sm, md, lg, xl, xxl, huge } = SPACE;
const OVERHANG = (SIZE.touch - ICON_SIZE.md) / 2;
const SIDEBAR = SIZE.sidebar + lg + xxl;
const STAGE_HEIGHT = `${SHOT_LAYOUT.shareOfWindow * 100}dvh`;
const PICTURES_IN_VIEW = { home: 6, profile: 4 };

const FRAME = `
#${FIRST_PAINT_ID} { --gutter: ${lg}px; position: fixed; inset: 0; z-index: 1; display: flex; flex-direction: column; background: var(--page); }
#${FIRST_PAINT_ID} + #root { opacity: 0; }
[data-blocks] #${FIRST_PAINT_ID} { display: none; }
#${FIRST_PAINT_ID} main { flex: 1; min-height: 0; display: flex; flex-direction: column; padding: env(safe-area-inset-top) env(safe-area-inset-right) 0 env(safe-area-inset-left); }
#${FIRST_PAINT_ID} img { position: absolute; inset: 0; width: 100%; height: 100%; object-fit: cover; color: transparent; }
[data-scrolls] { flex: 1; overflow: hidden auto; }
.bar { flex: none; min-height: ${SIZE.bar}px; padding: 0 calc(var(--gutter) - ${OVERHANG}px); column-gap: 0; }
.back + * { flex: 1; margin-left: ${sm}px; }
.banner { padding: ${sm}px; text-align: center; background: var(--sunken); }
.top-nav { min-height: ${SIZE.wideBar}px; padding: 0 var(--gutter); column-gap: ${xl}px; border-bottom-width: ${BORDER.rule}px; }
.top-nav a { min-width: ${SIZE.touch}px; min-height: ${SIZE.touch}px; }
.top-nav .button { margin-left: auto; }
.tab-bar { display: flex; padding-bottom: env(safe-area-inset-bottom); border-top-width: ${BORDER.rule}px; }
.tab-bar a { flex: 1; display: grid; justify-items: center; gap: ${xs}px; padding: ${sm}px 0; }
.tab-bar a > span { display: grid; place-items: center; width: ${xl + md}px; height: ${xl}px; border-radius: ${RADIUS.box}px; }`;

const PARTS = `
.line { overflow: hidden; text-align: left; text-overflow: ellipsis; white-space: nowrap; }
.lines { overflow: hidden; text-align: left; white-space: pre-wrap; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; }
.icon { flex: none; display: flex; }
${Object.entries(ICON_SIZE)
  .map(([name, side]) => `.icon-${name} { width: ${side}px; height: ${side}px; }`)
  .join("\n")}
.tool { flex: none; display: grid; place-items: center; width: ${SIZE.touch}px; height: ${SIZE.touch}px; }
.button { flex: none; justify-content: center; min-height: ${SIZE.touch}px; padding: 0 ${lg}px; border: ${BORDER.control}px solid var(--fieldBorder); border-radius: ${RADIUS.box}px; }
.buttons .button { flex: 1; align-self: stretch; padding: 0 ${xs}px; }
.main { color: var(--onAccent); background: var(--accent); border-color: var(--accent); }
.${PRESSED_CLASS} { opacity: ${OPACITY.pressed}; cursor: progress; }
.avatar { flex: none; position: relative; overflow: hidden; width: var(--avatar); height: var(--avatar); border-radius: 50%; background: var(--sunken); font-size: calc(0.38 * var(--avatar)); line-height: var(--avatar); text-align: center; }
.badge { column-gap: ${xs + xxs}px; }
.badge::before { content: ""; padding: ${xs}px; border-radius: 50%; background: var(--good); }
.segments { flex: none; column-gap: 0; margin: 0 var(--gutter) ${xs}px; border-width: ${BORDER.rule}px; border-radius: ${RADIUS.box}px; }
.segments a { flex: 1; display: grid; min-height: ${SIZE.touch}px; padding: ${RADIUS.box}px; }
.segments span, .chips span { display: grid; place-items: center; border-radius: ${RADIUS.box}px; }
.segments [aria-current=true] span { color: var(--page); background: var(--text); }
.chips { overflow-x: auto; padding: 0 var(--gutter); scrollbar-width: none; }
.chips a { flex: none; display: grid; align-items: center; min-width: ${SIZE.touch}px; min-height: ${SIZE.touch}px; }
.chips span { min-height: ${SIZE.chip}px; padding: 0 ${sm + xxs}px; border-width: ${BORDER.control}px; }
.chips [aria-current=true] span { color: var(--accentText); border-color: var(--accentText); }
.filters { padding-bottom: ${xs}px; }
.notice { display: grid; justify-items: center; gap: ${lg}px; max-width: ${SIZE.dialog}px; margin: 0 auto; padding: ${huge}px ${xl}px; text-align: center; }
.notice p + p { margin-top: ${xs}px; }
.sheet { display: grid; place-items: center; width: 72px; height: 72px; border-radius: ${RADIUS.box}px; background: var(--sunken); transform: rotate(-5deg); }
.sheet::before { content: ""; position: absolute; top: -9px; padding: 6px; border: ${RADIUS.box}px solid var(--page); border-radius: 50%; background: var(--accent); }`;

/** The app's column counts, for a grid that has the window less `margins` from this window width on. */
const columnRules = (selector: string, from: number, margins: number): string =>
  COLUMN_STEPS.filter((step) => step + margins <= SIZE.page + 2 * xxl)
    .map(
      (step, index) =>
        `@media (min-width: ${Math.max(from, step + margins)}px) { ${selector} { --columns: ${index + 1}; } }`,
    )
    .join("\n");

// The app's list gives each row a whole number of pixels.
const GRID = `
.grid { --gap: ${CARD_GAP.narrow}px; container-type: inline-size; display: grid; grid-template-columns: repeat(var(--columns), 1fr); column-gap: var(--gap); padding: 0 var(--gutter) ${lg}px; }
${columnRules(".grid", 0, 2 * lg)}
${columnRules(".grid", WIDE_FROM, 2 * xxl)}
${columnRules(".profile .grid", WIDE_FROM, 2 * xxl + SIDEBAR)}
.grid article, .grid a { --avatar: ${AVATAR_SIZE.xs}px; display: block; position: relative; }
.grid article { content-visibility: auto; height: round(((100cqw + var(--gap)) / var(--columns) - var(--gap)) * ${1 / THUMBNAIL_RATIO} + ${SIZE.caption}px, 1px); }
.thumbnail { display: block; position: relative; overflow: hidden; aspect-ratio: ${THUMBNAIL_RATIO}; border-radius: ${RADIUS.box}px; }
.thumbnail::after { content: ""; position: absolute; inset: 0; opacity: 0.1; border: ${BORDER.rule}px solid var(--text); border-radius: inherit; }
.legend { min-height: ${SIZE.caption}px; padding-bottom: ${sm + xxs}px; column-gap: ${xs + xxs}px; }
.legend > .row { flex: none; }
.like { position: absolute; right: 0; bottom: 0; justify-content: end; min-width: ${SIZE.touch}px; column-gap: ${xs}px; }`;

// Browsers fetch lazy pictures screens ahead, which on a slow phone would hold up the app's script.
const HELD_PICTURES = `
@media (scripting: enabled) and (max-width: ${SIZE.dialog}px) {
  .home article:nth-child(${PICTURES_IN_VIEW.home}) ~ * img,
  .profile article:nth-child(${PICTURES_IN_VIEW.profile}) ~ * img { display: none; }
}`;

const SCREENS = `
.home .bar { column-gap: ${sm}px; padding-left: var(--gutter); }
.intro { --avatar: ${AVATAR_SIZE.lg}px; padding: 0 ${lg}px ${xs}px; }
.identity { display: flex; align-items: center; gap: ${md}px; }
.facts { flex-wrap: wrap; column-gap: ${md}px; }
.facts a { min-height: ${SIZE.touch}px; }
.place { column-gap: ${xs}px; }
.bio { margin-top: ${sm}px; }
.tabs { align-items: start; height: ${SIZE.touch}px; padding: 0 var(--gutter); column-gap: ${xl}px; border-bottom-width: ${BORDER.rule}px; }
.tabs button { height: ${SIZE.touch}px; min-width: ${SIZE.touch}px; column-gap: ${xs + xxs}px; border-bottom: ${BORDER.marker}px solid transparent; }
.tabs [aria-selected=true] { color: var(--text); border-color: var(--accent); }
.profile .filters { min-height: ${md}px; padding-top: ${xs}px; }
.stage { overflow: hidden; max-height: ${STAGE_HEIGHT}; background: var(--sunken); }
.stage div { position: relative; margin: 0 auto; width: min(100%, ${STAGE_HEIGHT} * var(--ratio)); aspect-ratio: var(--ratio); }
.tall .stage div { width: 100%; }
.tall .button { width: 100%; border: 0; color: var(--accentText); }
.story { display: flex; flex-direction: column; gap: ${sm}px; padding: ${md}px ${lg}px ${lg}px; }
.designer { --avatar: ${AVATAR_SIZE.md}px; column-gap: ${md}px; padding: ${sm}px 0; }
.designer a { flex: 1; min-height: ${SIZE.touch}px; column-gap: ${md}px; }
.description { padding: ${xs}px 0; white-space: pre-wrap; }
.dead-end { --gutter: max(${lg}px, (100vw - ${SIZE.column}px) / 2); }
.dead-end [data-scrolls] { padding: ${xs}px var(--gutter); }`;

const WIDE = `
#${FIRST_PAINT_ID} { --gutter: max(${xxl}px, (100vw - ${SIZE.page}px) / 2); }
.narrow { display: none; }
.grid { --gap: ${CARD_GAP.wide}px; }
.home .bar { position: absolute; opacity: 0; }
.segments { max-width: ${SIZE.dialog}px; margin-top: ${xl}px; }
.profile [data-scrolls] { display: flex; align-items: start; padding: 0 calc(var(--gutter) - ${xxl}px) 0 var(--gutter); }
.intro { --avatar: ${AVATAR_SIZE.xl}px; flex: none; position: sticky; top: 0; width: ${SIZE.sidebar}px; margin-right: ${lg}px; padding: ${xxl}px 0; }
.intro :is(.line, .lines) { display: block; text-align: start; white-space: pre-wrap; }
.intro h1.display { ${typeRules(TYPE_SCALE.hero)} }
.intro h1.title { ${typeRules(TYPE_SCALE.display)} }
.identity { flex-direction: column; align-items: stretch; }
.identity h1 ~ * { margin-top: ${xs}px; }
.tools { position: absolute; top: ${xxl - md}px; right: -${md}px; column-gap: ${xxs}px; }
.work { --gutter: ${xxl}px; flex: 1; }
.tabs { margin: ${lg + xs}px var(--gutter) 0; padding: 0; }
.shot [data-scrolls] { display: flex; align-items: start; gap: ${xxl}px; padding: 0 var(--gutter) ${xxl}px; }
.exhibit { flex: none; width: calc(100vw - 2 * var(--gutter) - ${SHOT_LAYOUT.infoWidth + xxl}px); }
.story { flex: 1; padding: 0; }`;

/** The app's layout of these screens. A journey holds the two together, box by box. */
export const FIRST_PAINT_STYLES = `${FRAME}${PARTS}${GRID}${HELD_PICTURES}${SCREENS}
@media (width < ${WIDE_FROM}px) { .wide { display: none; } }
@media (width >= ${WIDE_FROM}px) { ${WIDE} }`;
