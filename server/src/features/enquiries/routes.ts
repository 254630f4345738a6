import { API } from "@tackwall/contract/api";
import type { Context } from "#server/context";
import { type Route, route } from "#server/http/route";
import { deleteEnquiry, listEnquiries, sendEnquiry } from "./service";

export const enquiryRoutes = (context: Context): Route[] => [
  route(API.sendEnquiry, ({ viewer, params, body }) =>
    sendEnquiry(context, viewer.id, params.id, body),
  ),
  route(API.listEnquiries, ({ viewer, query }) => listEnquiries(context, viewer.id, query)),
  route(API.deleteEnquiry, ({ viewer, params }) => deleteEnquiry(context, viewer.id, params.id)),
];
