import {
    followedActivitiesByKudos,
    followedActivitiesByStart,
    ownActivitiesByKudos,
    ownActivitiesByStart,
} from "../queries/social.js";

// Firestore's limit for one "in" filter.
const OWNERS_PER_QUERY = 30;

const SORTS = {
    newest: { own: ownActivitiesByStart, followed: followedActivitiesByStart },
    reactions: { own: ownActivitiesByKudos, followed: followedActivitiesByKudos },
};

/** The queries whose rows, merged, are the Feed. They all have the same order. */
export default function feedQueries({ uid, following, sort, sinceAt }) {
    const { own, followed } = SORTS[sort];
    const queries = [own({ uid, sinceAt })];
    for (let start = 0; start < following.length; start += OWNERS_PER_QUERY) {
        queries.push(followed({ ownerIds: following.slice(start, start + OWNERS_PER_QUERY), sinceAt }));
    }
    return queries;
}
