import { API_PATH } from "@tackwall/contract/links";

const site = process.env.EXPO_PUBLIC_SITE_URL;
if (!site) throw new Error("Build the app with EXPO_PUBLIC_SITE_URL set to your site's address.");

export const SITE_URL: string = site.replace(/\/$/, "");

export const API_URL: string = process.env.EXPO_PUBLIC_API_URL || `${SITE_URL}${API_PATH}`;
