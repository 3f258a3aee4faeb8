// Accounts live in memory, and each comes into being when it is first named.
const accounts = new Map();
let lastPosition = 0;

export function accountNamed(id) {
    if (!accounts.has(id)) {
        const empty = { changes: [], workouts: new Map(), grants: new Map(), requests: [], fault: null, revokedAt: 0 };
        accounts.set(id, { id, ...empty });
    }
    return accounts.get(id);
}

/** Positions follow the clock, so a cursor from before a restart still comes before every new change. */
export function addChange(account, change) {
    lastPosition = Math.max(lastPosition + 1, Date.now());
    account.changes.push({ position: lastPosition, ...change });
    return String(lastPosition);
}
