import { PALETTES } from "@tackwall/contract/palette";
import { html } from "#server/html";

const { page, text, soft } = PALETTES.dark;

/** For a sign-in window whose way back to the app isn't known. */
export const presentDeadEnd = (message: string): string =>
  html`<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>Sign in · Tackwall</title></head>
<body style="margin:0;background:${page};color:${text};font:16px/1.5 system-ui,sans-serif">
<main style="max-width:420px;margin:20vh auto;padding:0 24px">
<h1 style="font-size:24px;font-weight:800;text-transform:uppercase">Couldn't sign you in</h1>
<p>${message}.</p>
<p style="color:${soft}">Close this window to go back to Tackwall.</p>
</main>
</body>
</html>`.markup;
