export const MOST_ATHLETES = 100;

export const linkPath = (coachId, athleteId) => `coachLinks/${coachId}_${athleteId}`;

export const isActive = (link) => link?.status === "active";

export const isOpen = (link) => Boolean(link) && link.status !== "ended";
