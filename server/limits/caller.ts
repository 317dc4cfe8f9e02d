import type { FastifyRequest } from "fastify";
import ipaddr from "ipaddr.js";

/** Whom a per-caller limit counts: an IPv4 address, or the /64 within which an IPv6 device may pick any address. */
export function callerOf({ ip }: Pick<FastifyRequest, "ip">): string {
  if (!ipaddr.isValid(ip)) return "unknown";
  return ipaddr.process(ip).toByteArray().slice(0, 8).join(".");
}
