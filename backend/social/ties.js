import callFunction from "../data/callFunction.js";

export const followAthlete = (athleteId) => callFunction("followAthlete", { athleteId });

/** Also withdraws a request. */
export const unfollowAthlete = (athleteId) => callFunction("unfollowAthlete", { athleteId });

export const approveFollower = (athleteId) => callFunction("approveFollower", { athleteId });

/** Also declines a request. */
export const removeFollower = (athleteId) => callFunction("removeFollower", { athleteId });

export const blockAthlete = (athleteId) => callFunction("blockAthlete", { athleteId });

export const unblockAthlete = (athleteId) => callFunction("unblockAthlete", { athleteId });

export const reportAthlete = (report) => callFunction("reportAthlete", report);
