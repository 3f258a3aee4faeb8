export const insightPath = (uid, id) => `users/${uid}/insights/${id}`;

export const exchangePath = (uid, id) => `users/${uid}/coachChat/${id}`;

export const coachSettingsPath = (uid) => `users/${uid}/settings/aiCoach`;

export const saidPath = (uid) => `users/${uid}/coachCounts/cards`;

export const askedPath = (uid) => `users/${uid}/coachCounts/chat`;
