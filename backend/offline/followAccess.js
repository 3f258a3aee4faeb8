import { accessTo, askedForBy } from "../../shared/data/access.js";
import { openLinksAsCoach } from "../../shared/queries/coaching.js";
import { circlePath } from "../../shared/social/circle.js";
import { connection } from "../connection.js";
import { keyOf, liveSources, openSource, recheckSources } from "../data/liveSources.js";
import localMedia from "../media/localMedia.js";
import { forgetFeedRows } from "../social/watchFeed.js";

function dropWhere(isStale) {
    recheckSources((key) => {
        const asked = askedForBy(key);
        return asked !== null && isStale(asked);
    });
    const ownsStaleActivities = (ownerId) => isStale({ ownerId, part: "activities" });
    forgetFeedRows(ownsStaleActivities);
    localMedia().removeDownloadsOf(ownsStaleActivities);
}

/**
 * A session worker. When a follow, a block or a coach link changes what may be read of an athlete, it drops what the
 * phone holds of that, and open screens ask again. It begins by dropping all that no tie grants, so nothing depends on
 * what the last run saw or finished.
 */
export default function followAccess() {
    const { uid } = connection;
    const sources = [circlePath(uid), openLinksAsCoach({ uid })];
    const keys = sources.map(keyOf);
    let known = null;

    function compare(states, before) {
        const [circle, links] = keys.map((key) => states[key]);
        if (circle?.status !== "ready" || links?.status !== "ready") return;
        if (keys.every((key) => states[key] === before[key])) return;
        const coachLinks = links.data.map(({ athleteId, status, sharesHealth }) => ({
            athleteId,
            status,
            sharesHealth,
        }));
        const [was, is] = [known, { uid, circle: circle.data, coachLinks }];
        if (JSON.stringify(was) === JSON.stringify(is)) return;
        known = is;
        dropWhere((asked) => accessTo(asked, is) !== (was ? accessTo(asked, was) : "granted"));
    }

    const stops = [liveSources.subscribe(compare), ...sources.map((source) => openSource(source))];
    compare(liveSources.getState(), {});
    return () => stops.forEach((stop) => stop());
}
