import { API_PATH } from "@tackwall/contract/links";

export const SITE_URL: string = window.location.origin;

export const API_URL: string = `${SITE_URL}${API_PATH}`;
