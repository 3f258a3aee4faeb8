export const recordsPath = (uid) => `users/${uid}/progressTotals/records`;

export const gearTotalsPath = (uid) => `users/${uid}/progressTotals/gear`;

export const ledgerMonthPath = (uid, month) => `users/${uid}/ledgerMonths/${month}`;

export const racePath = (uid, raceId) => `users/${uid}/races/${raceId}`;
