// What an export holds beside the FIT files. It lists what goes in, so a collection of secrets never gets in by default.
import { athletePath, profilePath } from "../../../shared/account/paths.js";
import { activitiesOwnedBy } from "../../../shared/queries/account.js";
import { linksAsAthlete } from "../../../shared/queries/coaching.js";
import { allChallengeEntriesOf, ownRecords } from "../../../shared/queries/files.js";
import * as social from "../../../shared/queries/social.js";
import { watchConnectionPath } from "../../../shared/watch/connection.js";
import readBodyFigures from "../activities/readBodyFigures.js";

const OWN_COLLECTIONS = [
    "settings",
    "healthDays",
    "foodEntries",
    "gear",
    "races",
    "goals",
    "routines",
    "routes",
    "workoutPlans",
    "workoutTemplates",
    "privateResults",
    "insights",
    "coachChat",
];

/**
 * By the name of its JSON file: a document's `path(uid)`, or a `query({ uid })` with equality filters alone.
 * `complete(db, row)` adds what is stored apart from a row.
 */
export default {
    account: { path: athletePath },
    profile: { path: profilePath },
    activities: { query: activitiesOwnedBy, complete: readBodyFigures },
    ...Object.fromEntries(
        OWN_COLLECTIONS.map((collection) => [collection, { query: ({ uid }) => ownRecords({ uid, collection }) }]),
    ),
    watch: { path: watchConnectionPath },
    coaches: { query: linksAsAthlete },
    following: { query: social.followsFrom },
    followers: { query: social.followsTo },
    kudos: { query: social.kudosGivenBy },
    comments: { query: social.commentsWrittenBy },
    commentLikes: { query: social.likesGivenBy },
    clubs: { query: social.clubsOwnedBy },
    clubMemberships: { query: social.clubMembershipsOf },
    challenges: { query: social.challengesOwnedBy },
    challengeEntries: { query: allChallengeEntriesOf },
};
