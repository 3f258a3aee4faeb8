/** The server-written marker without which nothing is written for a user. */
export const accountPath = (uid) => `accounts/${uid}`;

export const athletePath = (uid) => `users/${uid}`;

export const profilePath = (uid) => `profiles/${uid}`;

export const tombstonePath = (uid, id) => `users/${uid}/tombstones/${id}`;
