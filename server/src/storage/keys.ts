/** Keys below this are served at the same path of the site. All others are private. */
export const PUBLIC_ROOT = "media";

const PUBLIC_KEY = new RegExp(`^${PUBLIC_ROOT}(?:/[\\w-]{1,64}){1,4}\\.\\w{1,8}$`);

export const isPublicKey = (text: string): boolean => PUBLIC_KEY.test(text);

export const publicFolder = (mediaId: string): string => `${PUBLIC_ROOT}/${mediaId}`;

export const privateFolder = (mediaId: string): string => `originals/${mediaId}`;

export const mediaUrl = (siteUrl: string, key: string): string => `${siteUrl}/${key}`;

export const mediaIdIn = (key: string): string => key.split("/")[1] ?? "";
