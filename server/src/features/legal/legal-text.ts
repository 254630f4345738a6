import { type LegalPage, legalPath } from "@tackwall/contract/links";
import { type Html, html } from "#server/html";
import type { Settings } from "#server/settings";

export type Operator = Settings["operator"];

export type LegalText = {
  title: string;
  shortTitle?: string;
  summary: string;
  write: (operator: Operator) => Html;
};

export const mailTo = ({ email }: Operator): Html => html`<a href="mailto:${email}">${email}</a>`;

export const linkTo = (page: LegalPage, label: string): Html =>
  html`<a href="${legalPath(page)}">${label}</a>`;
