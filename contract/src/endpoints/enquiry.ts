import type { Endpoints } from "@tackwall/contract/endpoint";
import { IdParams, PageQuery, pageOf } from "@tackwall/contract/schemas/common";
import { Enquiry, NewEnquiry } from "@tackwall/contract/schemas/enquiry";

export const enquiryEndpoints = {
  sendEnquiry: {
    method: "post",
    path: "/users/:id/enquiries",
    summary: "Get in touch with a designer",
    access: "account",
    params: IdParams,
    body: NewEnquiry,
  },
  listEnquiries: {
    method: "get",
    path: "/me/enquiries",
    summary: "Enquiries received, newest first",
    access: "member",
    query: PageQuery,
    reply: pageOf(Enquiry),
  },
  deleteEnquiry: {
    method: "delete",
    path: "/me/enquiries/:id",
    summary: "Delete a received enquiry",
    access: "member",
    params: IdParams,
  },
} as const satisfies Endpoints;
