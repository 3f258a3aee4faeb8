import { modeOf } from "../../../shared/insights/modes.js";
import { coachSettingsPath } from "../../../shared/insights/paths.js";
import readDocument from "../common/readDocument.js";

export default async function readMode(db, uid) {
    return modeOf(await readDocument(db, coachSettingsPath(uid)));
}
