import { randomInt } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { warn } from "firebase-functions/logger";
import { activityPath, ownAnalysisPath } from "../../../shared/activities/paths.js";
import storedDraft from "../../../shared/activities/storedDraft.js";
import { secretCircles } from "../../../shared/privacy/secretCircles.js";
import { cutStamp, isCutFor, sharedCopyPath } from "../../../shared/privacy/sharedCopies.js";
import shownToOthers from "../../../shared/privacy/shownToOthers.js";
import { zonesPath } from "../../../shared/privacy/zones.js";
import { samplePartsOf } from "../../../shared/queries/activities.js";
import accountExists from "../common/accountExists.js";
import readDocument from "../common/readDocument.js";
import readRows from "../common/readRows.js";

const RANDOM_STEPS = 2 ** 47;
const NOTHING = { trackPolyline: null, legs: [] };

const unguessable = () => randomInt(RANDOM_STEPS) / RANDOM_STEPS;

/** Damaged samples would fail at every retry, and hold up the rest of a history. */
function cutOrGiveUp(documents, privacy) {
    try {
        return shownToOthers(storedDraft(documents), privacy);
    } catch (error) {
        warn(`Activity ${documents.activity.id} cannot be cut, so others see no map or charts: ${error.message}`);
        return NOTHING;
    }
}

/** Brings the track and charts that others see up to date with the activity and its owner's zones. */
export default function cutActivity({ db }, { activityId, ownerId }) {
    const [trackPath, seriesPath] = ["track", "series"].map((name) => sharedCopyPath(activityId, name));
    const secretsPath = `users/${ownerId}/secrets/privacyCircles`;

    return db.runTransaction(async (transaction) => {
        const read = (path) => readDocument(db, path, transaction);
        const [activity, zonesDocument, current] = await Promise.all(
            [activityPath(activityId), zonesPath(ownerId), trackPath].map(read),
        );
        if (!activity) return;
        const stamp = cutStamp(activity, zonesDocument);
        if (isCutFor(current, stamp) || !(await accountExists(db, ownerId, transaction))) return;

        const zones = activity.hasTrack ? (zonesDocument?.zones ?? []) : [];
        const known = (zones.length > 0 && (await read(secretsPath))?.places) || [];
        const { circles, places } = secretCircles(zones, known, unguessable);
        const showsMap = activity.hasTrack && !activity.hideMap;
        const [own, sampleParts] = await Promise.all([
            read(ownAnalysisPath(activityId)),
            readRows(db, samplePartsOf({ activityId }), transaction),
        ]);
        const { trackPolyline, legs } = cutOrGiveUp({ activity, own, sampleParts }, { zones, circles, showsMap });

        if (!isDeepStrictEqual(places, known)) transaction.set(db.doc(secretsPath), { places });
        transaction.set(db.doc(trackPath), { ...stamp, trackPolyline });
        transaction.set(db.doc(seriesPath), { ...stamp, legs });
    });
}
