import { isDeepStrictEqual } from "node:util";
import { challengeEntriesEndingFrom, clubMembershipsOf } from "../../../../shared/queries/social.js";
import { CHALLENGE, CLUB, groupPath } from "../../../../shared/social/groups.js";
import { distinctPeriods, periodOf } from "../../../../shared/social/periods.js";
import readDocument from "../../common/readDocument.js";
import readRows from "../../common/readRows.js";
import { challengeBoard, clubBoard, shownPeriods } from "./boards.js";
import scoreBoard from "./scoreBoard.js";

const scoredPart = (activity) => (activity?.listed ? [activity.day, activity.sport, activity.legs] : null);

async function readGroups(db, kind, membershipsSpec) {
    const memberships = await readRows(db, membershipsSpec);
    const paths = memberships.map((membership) => groupPath(kind, membership[kind.idField]));
    return (await Promise.all(paths.map((path) => readDocument(db, path)))).filter(Boolean);
}

async function clubBoardsOn({ db, clock }, uid, days) {
    const periods = distinctPeriods(days.flatMap((day) => [periodOf("week", day), periodOf("month", day)]));
    const [firstShownDay] = shownPeriods(clock.now())
        .map(({ fromDay }) => fromDay)
        .sort();
    const clubs = await readGroups(db, CLUB, clubMembershipsOf({ uid }));
    const boards = clubs.flatMap((club) => periods.map((period) => clubBoard(club, uid, period)));
    // An imported history opens no boards that nobody can look at, but an old board that exists stays exact.
    const isKept = await Promise.all(
        boards.map(({ scope, ledger }) => scope.toDay >= firstShownDay || readDocument(db, ledger)),
    );
    return boards.filter((_, index) => isKept[index]);
}

async function challengeBoardsOn({ db }, uid, days) {
    const challenges = await readGroups(db, CHALLENGE, challengeEntriesEndingFrom({ uid, fromDay: days[0] }));
    return challenges
        .filter(({ startDate, endDate }) => days.some((day) => day >= startDate && day <= endDate))
        .map((challenge) => challengeBoard(challenge, uid));
}

/** Follows a saved, edited or deleted activity into its owner's club leaderboards and challenges. */
export default async function scoreActivity(context, { activityId, ownerId, before, after }) {
    if (isDeepStrictEqual(scoredPart(before), scoredPart(after))) return;
    const days = [before, after].flatMap((activity) => activity?.day ?? []).sort();
    const boards = await Promise.all([clubBoardsOn(context, ownerId, days), challengeBoardsOn(context, ownerId, days)]);
    await Promise.all(boards.flat().map((board) => scoreBoard(context.db, board, activityId)));
}
