export const search = {
  noMatches: "No shots match '{{query}}'",
  tryAgain: "Try fewer words, or check the spelling.",
  designers: "Designers",
  invite: "Find work, and who made it",
  inviteDetail: "Type at least two characters of a title, tag, name or specialty.",
  recent: "Recent searches",
  clearRecent: "Clear",
  placeholder: "Shots, tags and designers",
  clear: "Clear search",
} as const;
