/** Tells one of this device's drafts or messages from another. Not a secret. */
export const uniqueKey = (): string =>
  Date.now().toString(36) + Math.random().toString(36).slice(2);
