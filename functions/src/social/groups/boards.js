import { BOARD_METRICS } from "../../../../shared/social/boardTotals.js";
import { CHALLENGE, CLUB, membershipPath, standingPath } from "../../../../shared/social/groups.js";
import { distinctPeriods, leaderboardPeriods } from "../../../../shared/social/periods.js";
import { DAY_MS, dayAtOffset } from "../../../../shared/time/days.js";

// A board is one athlete's place in one ranking: which activities count, the ledger of their shares, and where the
// totals are shown.

/** The periods that a leaderboard can show at this instant, in any time zone. */
export const shownPeriods = (now) =>
    distinctPeriods([now - DAY_MS, now + DAY_MS].flatMap((instant) => leaderboardPeriods(dayAtOffset(instant, 0))));

export function clubBoard(club, uid, { id: period, fromDay, toDay }) {
    const membership = membershipPath(CLUB, club.id, uid);
    return {
        uid,
        membership,
        ledger: `${membership}/shares/${period}`,
        scope: { sport: club.sport, fromDay, toDay },
        shownAt: standingPath(club.id, period, uid),
        shownAs: (totals) => (totals.count > 0 ? { userId: uid, period, ...totals } : null),
    };
}

export function challengeBoard(challenge, uid) {
    const membership = membershipPath(CHALLENGE, challenge.id, uid);
    return {
        uid,
        membership,
        ledger: `${membership}/shares/all`,
        scope: { sport: challenge.sport, fromDay: challenge.startDate, toDay: challenge.endDate },
        shownAt: membership,
        shownAs: (totals) => ({ progress: totals[BOARD_METRICS[challenge.metric].total] }),
    };
}
