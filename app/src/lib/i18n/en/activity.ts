export const activity = {
  unreadCount: "{{count}} unread",
  "new": "New",
  empty: "Nothing yet — upload a shot to get noticed",
  like: "liked your shot {{title}}",
  follow: "followed you",
  bucket_add: "saved your shot {{title}} to {{bucket}}",
} as const;
