import type { Request } from "express";
import ipaddr from "ipaddr.js";

/** What limits count a client by. One IPv6 subscriber holds a whole /64, so that is one client. */
export const clientNetwork = ({ ip = "" }: Pick<Request, "ip">): string => {
  // Some proxies add the client's port, which changes with each connection.
  const address = ip.replace(/^(?:\[(.+)\]|([\d.]+)):\d+$/, "$1$2");
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join(".");
};
