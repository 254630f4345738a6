import type { Request } from "express";
import ipaddr from "ipaddr.js";

/** What limits count a client by. One IPv6 subscriber holds a whole /64, so that is one client. */
export const clientNetwork = ({ ip = "" }: Pick<Request, "ip">): string => {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join(".");
};
