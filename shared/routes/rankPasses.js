// A route may pass one spot several times. Every pass near the athlete stays a candidate, with a cost in metres
// for how badly it has explained their movement so far; the cheapest one is where they are.
const FREE_AWAY_M = 10;
const AWAY_COST = 0.05;
// Staying with the leader is cheaper, or two laps of one circuit would trade places on GPS noise.
const RIVAL_COST = 0.3;
const JUMP_COST = 100;
const SKIP_COST = 10;

/** Skipping a little beats skipping a lot, and any skip ahead beats going back. */
function jumpCost(aheadM, lengthM) {
    const skippedM = aheadM > -JUMP_COST ? Math.abs(aheadM) : lengthM - aheadM;
    return JUMP_COST + (SKIP_COST * skippedM) / lengthM;
}

/** Ranks `passes` by how well each continues the `earlier` ranking after a move of `movedM`. The best comes first. */
export function rankPasses(passes, { earlier, movedM, lastAlongM, lengthM }) {
    const ranked = passes.map(({ alongM, awayM }) => {
        let cost = jumpCost(alongM - lastAlongM, lengthM);
        for (let rank = 0; rank < earlier.length; rank++) {
            const surpriseM = Math.abs(alongM - earlier[rank].alongM - movedM);
            const behindLeader = rank === 0 ? 0 : earlier[rank].cost - earlier[0].cost + RIVAL_COST * movedM;
            cost = Math.min(cost, behindLeader + surpriseM);
        }
        if (earlier.length > 0) cost += Math.max(0, awayM - FREE_AWAY_M) * AWAY_COST * movedM;
        return { alongM, awayM, cost };
    });
    return ranked.sort((a, b) => a.cost - b.cost);
}
