import { OpenApiGeneratorV31, type RouteConfig } from "@asteasolutions/zod-to-openapi";
import type { z } from "zod";
import { API } from "./api";
import { type Access, type Endpoint, successStatus } from "./endpoint";
import { API_PATH } from "./links";
import { ErrorReply } from "./schemas/error";

const SECURITY: Record<Access, RouteConfig["security"]> = {
  open: [],
  visitor: [{}, { accessToken: [] }],
  account: [{ accessToken: [] }],
  member: [{ accessToken: [] }],
};

const json = (schema: z.ZodType): { content: Record<string, { schema: z.ZodType }> } => ({
  content: { "application/json": { schema } },
});

const describeRoute = (operationId: string, endpoint: Endpoint): RouteConfig => ({
  operationId,
  method: endpoint.method,
  path: endpoint.path.replace(/:(\w+)/g, "{$1}"),
  summary: endpoint.summary,
  security: SECURITY[endpoint.access],
  request: {
    params: endpoint.params,
    query: endpoint.query,
    body: endpoint.body && { required: true, ...json(endpoint.body) },
  },
  responses: {
    [successStatus(endpoint)]: { description: "Done", ...(endpoint.reply && json(endpoint.reply)) },
    default: { description: "Refused or failed", ...json(ErrorReply) },
  },
});

export const buildOpenApiDocument = (): object =>
  new OpenApiGeneratorV31([
    {
      type: "component",
      componentType: "securitySchemes",
      name: "accessToken",
      component: { type: "http", scheme: "bearer" },
    },
    ...Object.entries(API).map(([name, endpoint]) => ({
      type: "route" as const,
      route: describeRoute(name, endpoint),
    })),
  ]).generateDocument({
    openapi: "3.1.0",
    info: { title: "Tackwall API", version: "1" },
    servers: [{ url: API_PATH }],
  });
