// A refused recording could never leave the phone, so even the oddest must pass the analysis and the rules.
import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { doc, getDocFromServer } from "firebase/firestore";
import activityEntry from "../../backend/activities/activityEntry.js";
import sendDocuments from "../../backend/outbox/sendDocuments.js";
import activityDocuments from "../../shared/activities/activityDocuments.js";
import { RACE_PRESET } from "../../shared/recording/details.js";
import { ATHLETE } from "../support/drafts.js";
import recordingRig, { fixAt, steadyFixes } from "../support/recordingRig.js";
import { openRules } from "../support/rules.js";

const WEEK_SEC = 7 * 86_400;
const LONGEST_SEC = 100 * 3600;
const { as, reset } = await openRules();
beforeEach(() => reset());

function forgetForAWeek(rig) {
    rig.feed(steadyFixes(0, 60, 1));
    rig.press("lap", WEEK_SEC + 5);
    rig.press("stage", WEEK_SEC + 10, { index: 1 });
    rig.feed(steadyFixes(WEEK_SEC + 11, WEEK_SEC + 60, 1, { fromM: 0 }));
}

const seconds = (count) => Array.from({ length: count }, (_, index) => index + 1);

const ODD_RECORDINGS = {
    "a run finished at once": { endSec: 0, elapsedSec: 1 },
    "a run that never found GPS": { endSec: 600 },
    "a run with a single fix": { endSec: 60, play: (rig) => rig.feed([fixAt(5, 0)]) },
    "a run spent standing still": { endSec: 60, play: (rig) => rig.feed(steadyFixes(0, 60, 0)) },
    "a ride with a strap and a meter gone wild": {
        setup: { sport: "cycling", indoor: true },
        endSec: 60,
        play(rig) {
            for (const at of seconds(59)) rig.press("reading", at, { values: { hr: 300, powerW: 3000, cadence: 250 } });
            rig.press("lap", 59);
        },
    },
    "a triathlon without GPS, finished as a segment begins": {
        setup: { sport: "triathlon" },
        endSec: 30,
        elapsedSec: 31,
        play: (rig) => rig.press("stage", 30, { index: 1 }),
    },
    ...Object.fromEntries(
        [{ sport: "running" }, { sport: "triathlon" }, { sport: "fitnessRacing", stations: RACE_PRESET }].map(
            (setup) => [
                `${setup.sport} left running for a week`,
                { setup, endSec: WEEK_SEC + 60, elapsedSec: LONGEST_SEC, play: forgetForAWeek },
            ],
        ),
    ),
};

for (const [name, { setup, play, endSec, elapsedSec = endSec }] of Object.entries(ODD_RECORDINGS)) {
    test(`the server takes ${name}`, async () => {
        const rig = recordingRig(setup);
        play?.(rig);
        const documents = activityDocuments({ id: "owner_1", draft: rig.finish(endSec), athlete: ATHLETE, now: 5 });
        await sendDocuments({ db: as("owner"), uid: "owner" }, activityEntry(documents));
        assert.equal((await getDocFromServer(doc(as("owner"), "activities/owner_1"))).get("elapsedSec"), elapsedSec);
    });
}
