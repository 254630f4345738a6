import { createHmac, randomBytes, timingSafeEqual } from "node:crypto";
import { EncryptJWT, type JWTPayload, jwtDecrypt } from "jose";
import type { Settings } from "./settings";

export const randomToken = (): string => randomBytes(32).toString("base64url");

/** A hash that only this site can make. One made for one `purpose` is useless for any other. */
export const keyedHash = ({ authSecret }: Settings, purpose: string, value: string): string =>
  createHmac("sha256", authSecret).update(`${purpose}\n${value}`).digest("base64url");

/** Takes the same time wherever the two differ. */
export const isSameSecret = (one: string, other: string): boolean => {
  const [left, right] = [Buffer.from(one), Buffer.from(other)];
  return left.length === right.length && timingSafeEqual(left, right);
};

/** A 256-bit key for one purpose. */
export const derivedKey = (settings: Settings, purpose: string): Uint8Array =>
  Buffer.from(keyedHash(settings, "key", purpose), "base64url");

/** Encrypts claims, so that only this site can read or make them. */
export const seal = (settings: Settings, purpose: string, claims: JWTPayload): Promise<string> =>
  new EncryptJWT(claims)
    .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
    .encrypt(derivedKey(settings, purpose));

/** Undefined when it is forged, past its `exp`, or sealed under another secret. */
export const unseal = <Claims>(
  settings: Settings,
  purpose: string,
  sealed: string,
): Promise<Claims | undefined> =>
  jwtDecrypt<Claims>(sealed, derivedKey(settings, purpose)).then(
    ({ payload }) => payload,
    () => undefined,
  );
