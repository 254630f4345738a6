import { WORDING } from "@tackwall/contract/wording";

export const bucket = {
  ...WORDING.bucket,
  isPublic: "Optional. Buckets are public, and show on your profile.",
  "new": "New bucket",
  create: "Create bucket",
  saveTo: "Save to bucket",
  explain: "Buckets collect the shots that you want to find again.",
  none: "No buckets yet",
  howToSave: "Open a shot and choose Save to collect it.",
  rename: "Rename bucket",
  delete: "Delete bucket",
  deleteTitle: "Delete this bucket?",
  deleteMessage: "The shots in it stay on Tackwall.",
  bucket: "Bucket",
  empty: "This bucket is empty",
  removeTitle: "Remove from bucket?",
} as const;
