export const SORT_LABELS = { newest: "Newest first", reactions: "Most reactions" };
