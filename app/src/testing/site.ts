import { randomBytes } from "node:crypto";
import { waitFor } from "@testing-library/react-native";
import type { PublishedShot } from "@/lib/api/generated/types.gen";
import { mediaCase } from "./disk";
import { exchange, SITE } from "./http";
import { phone } from "./phone";

export type Member = {
  id: string;
  username: string;
  email: string;
  accessToken: string;
  refreshToken: string;
};

export const uniqueName = (): string => `m${randomBytes(6).toString("hex")}`;

/** Calls the API from outside the phone, as in `callApi("PUT /shots/1/like", ana)`. */
export const callApi = async (line: string, as?: { accessToken: string }, input?: object) => {
  const [method, path] = line.split(" ");
  const { status, body } = await exchange(`${SITE}/api${path}`, {
    method,
    headers: {
      "content-type": "application/json",
      ...(as && { authorization: `Bearer ${as.accessToken}` }),
    },
    body: JSON.stringify(input),
  });
  if (status >= 300) throw new Error(`${line} answered ${status}: ${body}`);
  return body ? JSON.parse(body) : undefined;
};

export const codeFor = async (email: string): Promise<string> =>
  JSON.parse((await exchange(`${SITE}/dev/mail.json?to=${email}`)).body)[0].subject.slice(0, 6);

export const newMember = async (): Promise<Member> => {
  const username = uniqueName();
  const email = `${username}@studio.example`;
  await callApi("POST /auth/email/start", undefined, { email });
  const proof = { email, code: await codeFor(email) };
  const { user, ...tokens } = await callApi("POST /auth/email/verify", undefined, proof);
  await callApi("POST /users/username", tokens, { username });
  return { id: user.id, username, email, ...tokens };
};

export const newShot = async (owner: Member): Promise<PublishedShot> => {
  const body = mediaCase("exactly-400x300.png");
  const file = { mime: "image/png", sizeBytes: body.length };
  const { id: mediaId, upload } = await callApi("POST /media", owner, file);
  await exchange(upload.url, { ...upload, body });
  const details = { mediaId, title: `Harbour ${uniqueName()}`, category: "branding" };
  const { id } = await callApi("POST /shots", owner, details);
  return waitFor(async () => {
    const shot = await callApi(`GET /shots/${id}`, owner);
    expect(shot.status).toBe("published");
    return shot;
  });
};

/** Leaves the phone as signing in would. */
export const storeSession = ({ id, username, accessToken, refreshToken }: Member): void => {
  const session = { state: { account: { id, username } }, version: 1 };
  phone.storage.set("tackwall.session", JSON.stringify(session));
  phone.keychain.set("tackwall.tokens", JSON.stringify({ accessToken, refreshToken }));
};

export const titlesBy = async (owner: Member): Promise<Record<string, string[]>> => {
  const titlesAt = async (path: string): Promise<string[]> =>
    (await callApi(`GET ${path}`, owner)).items.map(({ title }: PublishedShot) => title);
  return {
    published: await titlesAt(`/users/${owner.id}/shots`),
    unpublished: await titlesAt("/me/unpublished"),
  };
};
