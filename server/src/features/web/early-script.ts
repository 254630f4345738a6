import { createHash } from "node:crypto";
import { FIRST_PAINT_ID, HAS_BLOCKS_KEY, PRESSED_CLASS } from "@tackwall/contract/first-paint";
import { SETTINGS_STORAGE_KEY } from "@tackwall/contract/palette";
import { SPACE } from "@tackwall/contract/tokens";

const AFTER_FIRST_PAINT_MS = 500;

/**
 * Runs before anything is drawn. It applies what the browser has stored, scrolls a chosen chip into
 * view as the app will, and notes a press that comes before the app. It also has the browser read its
 * locale data, which is slow the first time, while the app's script is still on its way.
 */
export const EARLY_SCRIPT = `
try {
  document.documentElement.toggleAttribute("data-blocks", "${HAS_BLOCKS_KEY}" in localStorage);
  document.documentElement.dataset.theme = JSON.parse(localStorage["${SETTINGS_STORAGE_KEY}"]).state.theme;
} catch {}
document.addEventListener("readystatechange", () => {
  for (const chip of document.querySelectorAll(".chips [aria-current=true]")) {
    new ResizeObserver(() => {
      const overflow = chip.offsetLeft + chip.offsetWidth - innerWidth;
      if (overflow > 0) chip.parentNode.scrollLeft = overflow + ${2 * SPACE.xxl};
    }).observe(chip);
  }
  setTimeout(() => [new Intl.Collator(), new Intl.PluralRules("en")], ${AFTER_FIRST_PAINT_MS});
}, { once: true });
addEventListener("click", ({ target }) => {
  for (const button of document.querySelectorAll("#${FIRST_PAINT_ID} button")) {
    button.classList.toggle("${PRESSED_CLASS}", button.contains(target));
  }
});`;

/** Lets the content security policy allow this script and no other inline one. */
export const EARLY_SCRIPT_HASH = `'sha256-${createHash("sha256").update(EARLY_SCRIPT).digest("base64")}'`;
