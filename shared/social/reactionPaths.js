export const kudosPath = (activityId, uid) => `activities/${activityId}/kudos/${uid}`;

export const commentPath = (activityId, commentId) => `activities/${activityId}/comments/${commentId}`;

export const likePath = (activityId, commentId, uid) => `${commentPath(activityId, commentId)}/likes/${uid}`;

export const parentPath = (path) => path.split("/").slice(0, -2).join("/");

/** Where the server notes that a kudos, comment, like or membership is included in its parent's count. */
export const tallyPath = (path) => `${parentPath(path)}/tallies/${path.split("/").slice(-2).join("_")}`;
