import { API } from "@tackwall/contract/api";
import { relayPath } from "@tackwall/contract/links";
import { PROVIDERS, type Provider } from "@tackwall/contract/vocabulary";
import express, { type Request, type RequestHandler } from "express";
import type { Context } from "#server/context";
import { clientNetwork } from "#server/http/client-network";
import { prepareRefusal } from "#server/http/error-handler";
import { moveToCookie } from "#server/http/refresh-cookie";
import { type Route, rawRoute, route } from "#server/http/route";
import { validate } from "#server/http/validation";
import { presentDeadEnd } from "./presenter";
import { providerFinder } from "./providers/clients";
import { answerRelay, openRelay, ProviderCallback, RelayRequest } from "./relay";
import { signInWithProvider } from "./service";

/** A person's browser makes these requests, so a refusal is a page. */
const redirectTo =
  (destinationOf: (request: Request) => Promise<string>): RequestHandler =>
  async (request, response) => {
    response.set("Cache-Control", "no-store");
    try {
      response.redirect(303, await destinationOf(request));
    } catch (error) {
      const { status, message } = prepareRefusal(response, error);
      response.status(status).send(presentDeadEnd(message));
    }
  };

export const socialRoutes = (context: Context): Route[] => {
  const clientFor = providerFinder(context.settings);
  const parseForm = express.urlencoded({ limit: context.settings.limits.jsonBodyBytes });

  const relayRoutes = (provider: Provider): Route[] => {
    const open = redirectTo(async (request) => {
      await context.rateLimits.spend("writesPerMinute", clientNetwork(request));
      return openRelay(context, clientFor(provider), validate(RelayRequest, request.query));
    });
    const answer = redirectTo(async ({ body, query }) =>
      answerRelay(context, clientFor(provider), validate(ProviderCallback, body ?? query)),
    );
    return [
      rawRoute("get", relayPath(provider), open),
      rawRoute(
        provider === "apple" ? "post" : "get",
        `${relayPath(provider)}/callback`,
        parseForm,
        answer,
      ),
    ];
  };

  return [
    ...PROVIDERS.flatMap(relayRoutes),
    route(API.signInWithProvider, async ({ body, response }) => {
      const signedIn = await signInWithProvider(context, clientFor(body.provider), body);
      return body.wantsCookie ? moveToCookie(context.settings, response, signedIn) : signedIn;
    }),
  ];
};
