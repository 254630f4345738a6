/** Keys below this are served at the same path of the site. All others are private. */
export const PUBLIC_ROOT = "media";

export const publicFolder = (mediaId: string): string => `${PUBLIC_ROOT}/${mediaId}`;

export const privateFolder = (mediaId: string): string => `originals/${mediaId}`;

export const mediaUrl = (siteUrl: string, key: string): string => `${siteUrl}/${key}`;
