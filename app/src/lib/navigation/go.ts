import { type Href, router } from "expo-router";

/** A route that the router knows by name, or a link format from the contract. */
export type AppPath = Extract<Href, string> | `/${string}`;

export const goTo = (path: AppPath): void => router.push(path as Href);

/** Drops every open screen, so that nothing of an account stays behind it. */
export const restartAtHome = (): void => {
  router.dismissAll();
  router.replace("/");
};

/** A link opened from outside has nothing behind it, so Back leads Home. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace("/"));

export const searchPath = (query: string): AppPath => `/search?q=${encodeURIComponent(query)}`;
