import { WORDING } from "@tackwall/contract/wording";

export const shot = {
  ...WORDING.shot,
  gif: "GIF",
  chooseCategory: "Choose a category",
  title: "Title",
  description: "Description",
  tags: "Tags",
  altText: "Describe the picture",
  altTextHint: "Read aloud to people who can't see it.",
  deleted: "Shot deleted",
  edit: "Edit shot",
  delete: "Delete shot",
  deleteTitle: "Delete this shot?",
  deleteMessage:
    "It will leave every feed and bucket, and its likes will be lost. This can't be undone.",
  unmute: "Unmute: {{label}}",
  mute: "Mute: {{label}}",
  zoomInto: "Zoom: {{label}}",
  saved: "Saved",
  previous: "Previous shot",
  next: "Next shot",
  moreBy: "More by {{name}}",
  notYours: "This shot isn't yours",
  ownerEdits: "Only its designer can edit it.",
  unpublished: "Not published yet",
  shot: "Shot",
} as const;
