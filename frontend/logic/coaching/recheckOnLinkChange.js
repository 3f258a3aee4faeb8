import { keyOf, liveSources, openSource, recheckSources } from "../../../backend/data/liveSources.js";
import { readCopy, storeCopy } from "../../../backend/data/storedCopies.js";
import { isActive } from "../../../shared/coaching/links.js";
import { openLinksAsCoach } from "../../../shared/queries/coaching.js";
import { currentAthlete } from "../../state/sessionStore.js";

/** Athlete id → whether they share their health. */
const grantsOf = (links) =>
    Object.fromEntries(links.filter(isActive).map((link) => [link.athleteId, link.sharesHealth]));

const isAbout = (key, uid) => key.includes(`users/${uid}/`) || (key.includes("activities") && key.includes(uid));

/**
 * When a coach's access to an athlete changes, drops what the phone holds of them and asks again. The access that the
 * stored copies were made under is stored with them, for a link that ends while the app is closed.
 */
export default function recheckOnLinkChange() {
    const uid = currentAthlete().id;
    const links = openLinksAsCoach({ uid });
    const [linksKey, grantsKey] = [keyOf(links), `users/${uid}/coachGrants`];
    let known = null;
    let isStopped = false;

    function compare({ [linksKey]: state }, before) {
        if (isStopped || !known || state?.status !== "ready" || state === before?.[linksKey]) return;
        const [was, is] = [known, grantsOf(state.data)];
        const changed = Object.keys({ ...was, ...is }).filter((athleteId) => was[athleteId] !== is[athleteId]);
        known = is;
        if (changed.length > 0) recheckSources((key) => changed.some((athleteId) => isAbout(key, athleteId)));
        storeCopy(grantsKey, is);
    }

    readCopy(grantsKey).then((stored) => {
        known = stored ?? {};
        compare(liveSources.getState());
    });
    const unsubscribe = liveSources.subscribe(compare);
    const release = openSource(links);
    return () => {
        isStopped = true;
        unsubscribe();
        release();
    };
}
