import type { Provider } from "@tackwall/contract/vocabulary";
import { notFound } from "#server/http/errors";
import type { Settings } from "#server/settings";
import { apple } from "./apple";
import { github } from "./github";
import { google } from "./google";
import type { ProviderClient } from "./oauth";

export type NamedClient = ProviderClient & { provider: Provider };

/** Makes each client once, since it caches its provider's keys. One without settings is a 404. */
export const providerFinder = ({ providers }: Settings): ((provider: Provider) => NamedClient) => {
  const clients = {
    google: providers.google && google(providers.google),
    apple: providers.apple && apple(providers.apple),
    github: providers.github && github(providers.github),
  };
  return (provider) => {
    const client = clients[provider];
    if (!client) throw notFound("This way to sign in isn't set up");
    return { ...client, provider };
  };
};
