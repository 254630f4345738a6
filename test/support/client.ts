import { deepStrictEqual, strictEqual } from "node:assert";
import { API, type Operation } from "@tackwall/contract/api";
import { type Endpoint, successStatus } from "@tackwall/contract/endpoint";
import { API_PATH } from "@tackwall/contract/links";
import { ErrorReply } from "@tackwall/contract/schemas/error";
import type { z } from "zod";

export type Input = {
  params?: Record<string, string>;
  query?: Record<string, string | number | null | undefined>;
  body?: unknown;
  /** Sent as it is, in place of `body` as JSON. */
  rawBody?: BodyInit;
  headers?: Record<string, string>;
};

export type ReplyOf<Name extends Operation> = (typeof API)[Name] extends { reply: infer Schema }
  ? z.output<Schema>
  : undefined;

export type Outcome<Name extends Operation> = {
  status: number;
  headers: Headers;
  body: ReplyOf<Name> & ErrorReply;
  /** Set when the request was refused. */
  error?: ErrorReply["error"];
};

export type Client = {
  /** Gives whatever the server answers. */
  request: <Name extends Operation>(name: Name, input?: Input) => Promise<Outcome<Name>>;
  /** Gives the reply, and throws unless it is a success. */
  call: <Name extends Operation>(name: Name, input?: Input) => Promise<ReplyOf<Name>>;
};

export const pathOf = ({ path }: Endpoint, { params = {}, query = {} }: Input): string => {
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined && value !== null) search.set(name, String(value));
  }
  const filled = path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name] ?? ""));
  return `${API_PATH}${filled}${search.size > 0 ? `?${search}` : ""}`;
};

/** Calls the API over HTTP, and fails on any reply that isn't exactly as the contract says. */
export const createClient = (siteUrl: string, accessToken?: string): Client => {
  const request: Client["request"] = async (name, input = {}) => {
    const endpoint: Endpoint = API[name];
    const content = input.rawBody ?? JSON.stringify(input.body);
    const response = await fetch(siteUrl + pathOf(endpoint, input), {
      method: endpoint.method.toUpperCase(),
      headers: {
        ...(content !== undefined && { "content-type": "application/json" }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...input.headers,
      },
      body: content,
    });
    const { ok, status, headers } = response;
    const text = await response.text();
    const body = text ? JSON.parse(text) : undefined;
    if (ok) strictEqual(status, successStatus(endpoint));
    // Parsing drops unknown fields, so a leaked one shows as a difference.
    deepStrictEqual((ok ? endpoint.reply : ErrorReply)?.parse(body), body);
    return { status, headers, body, error: body?.error };
  };

  return {
    request,
    call: async (name, input) => {
      const { status, body, error } = await request(name, input);
      if (error) throw new Error(`${name} answered ${status} ${error.code}: ${error.message}`);
      return body;
    },
  };
};
