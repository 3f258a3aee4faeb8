export const activitiesOwnedBy = ({ uid }) => ({ from: "activities", where: [["ownerId", "==", uid]] });

export const handlesOf = ({ uid }) => ({ from: "handles", where: [["uid", "==", uid]] });

export const tombstonesOf = ({ uid }) => ({ from: `users/${uid}/tombstones` });
