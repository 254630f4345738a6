import type { Access, Endpoint } from "@tackwall/contract/endpoint";
import type { Request, RequestHandler, Response } from "express";
import type { z } from "zod";

/** The signed-in account behind a request. */
export type Viewer = {
  id: string;
  username: string | null;
  /** The `performance.now()` of their latest change. What was read before it is stale for them. */
  changedAt: number;
};

export type Member = Viewer & { username: string };

type Viewers = { open: undefined; visitor: Viewer | undefined; account: Viewer; member: Member };
export type ViewerFor<Level extends Access> = Viewers[Level];

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export type Call<Spec extends Endpoint> = {
  viewer: ViewerFor<Spec["access"]>;
  params: Parsed<Spec["params"]>;
  query: Parsed<Spec["query"]>;
  body: Parsed<Spec["body"]>;
  request: Request;
  response: Response;
};

/** The endpoint's reply, or its JSON ready-made. */
type Reply<Spec extends Endpoint> = Spec["reply"] extends z.ZodType
  ? z.output<Spec["reply"]> | string | Buffer
  : unknown;

export type ApiRoute = { endpoint: Endpoint; handle: (call: Call<Endpoint>) => unknown };
export type RawRoute = {
  method: Endpoint["method"] | "use";
  path: string;
  handlers: RequestHandler[];
};
export type Route = ApiRoute | RawRoute;

/** Serves an endpoint of the contract. `handle` runs once access and input have been checked. */
export const route = <Spec extends Endpoint>(
  endpoint: Spec,
  handle: (call: Call<Spec>) => Reply<Spec> | Promise<Reply<Spec>>,
): Route => ({ endpoint, handle: (call) => handle(call as Call<Spec>) });

/** Serves a path outside the contract, such as a page or a file. */
export const rawRoute = (
  method: RawRoute["method"],
  path: string,
  ...handlers: RequestHandler[]
): Route => ({
  method,
  path,
  handlers,
});
