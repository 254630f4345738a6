export const feed = {
  noFollows: "Follow designers to fill this feed",
  noMatches: "No shots match these filters",
  clearFilters: "Clear filters",
  bare: "The wall is still bare",
  beFirst: "Be the first to pin something up.",
  window: "Time window",
  label: "Feed",
} as const;
