import callFunction from "../data/callFunction.js";

export const setCoachMode = (isCoach) => callFunction("setCoachMode", { isCoach });

export const inviteAthlete = (athleteId) => callFunction("changeCoachLink", { action: "invite", athleteId });

/** Ends a link, or takes back an invitation, as the coach. */
export const dismissAthlete = (athleteId) => callFunction("changeCoachLink", { action: "dismiss", athleteId });

/** Accepts an invitation, or changes what an active link shares. */
export const acceptCoach = (coachId, sharesHealth) =>
    callFunction("changeCoachLink", { action: "accept", coachId, sharesHealth });

/** Ends a link, or declines an invitation, as the athlete. */
export const leaveCoach = (coachId) => callFunction("changeCoachLink", { action: "leave", coachId });
