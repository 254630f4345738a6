import express, { Router } from "express";
import type { Environment } from "#server/environment";
import { localApple } from "./apple";
import { localGitHub } from "./github";
import { localGoogle } from "./google";

/** A provider's endpoints, and the settings that point the server at them. */
export type LocalProvider = { routes: Router; env: Environment };

const PROVIDERS = { google: localGoogle, apple: localApple, github: localGitHub };

/** Google, Apple and GitHub, each with its own quirks, to be served at `baseUrl`. */
export const localProviders = (baseUrl: string): LocalProvider => {
  const all: LocalProvider = { routes: Router().use(express.urlencoded()), env: {} };
  for (const [name, create] of Object.entries(PROVIDERS)) {
    const { routes, env } = create(`${baseUrl}/${name}`);
    all.routes.use(`/${name}`, routes);
    Object.assign(all.env, env);
  }
  return all;
};
