import type { PushGateway } from "./push-gateway";

/** A build's PUSH_GATEWAY setting names a module to stand in this one's place. */
export const pushGateway: PushGateway | undefined = undefined;
