import activityDocuments from "../../../shared/activities/activityDocuments.js";
import { ATHLETE, triathlonDraft } from "../../support/drafts.js";
import { OWNER, VIEWERS } from "../../support/rules.js";

const PATH = "activities/owner_race";

const draft = triathlonDraft({ laps: [{ startSec: 0, durationSec: 600, zone: null }] });
const documents = activityDocuments({ id: "owner_race", draft, athlete: ATHLETE, now: 5 });
const stored = (path) => documents.find((document) => document.path === path);

const part = (name, row) => ({
    ...stored(`${PATH}/${name}`),
    needs: { [PATH]: stored(PATH).data },
    create: OWNER,
    update: OWNER,
    ...row,
});

export default [
    {
        ...stored(PATH),
        change: { title: "Race day", editedAt: 6 },
        forged: [
            { ownerId: "stranger" },
            { kcal: 900 },
            { load: 90 },
            { reactionCount: 5 },
            { commentCount: 5 },
            { medals: [{ key: "running:fastest:5000" }] },
            { duplicateOf: "owner_other" },
            { visibility: "private" },
            { sport: "chess" },
            { title: "" },
            { notes: "x".repeat(2001) },
            { effort: 11 },
            { distanceM: -1 },
            { elapsedSec: 360_001 },
            { movingSec: 9301 },
            { editedAt: 4 },
        ],
        where: [
            ["ownerId", "==", "owner"],
            ["listed", "==", true],
        ],
        get: VIEWERS,
        list: VIEWERS,
        create: OWNER,
        update: OWNER,
    },
    part("segments/0", { forged: [{ kind: "nap" }, { order: 3 }], get: VIEWERS, list: VIEWERS, delete: OWNER }),
    part("laps/0", {
        change: { zone: "interval", editedAt: 6 },
        forged: [{ zone: "nap" }, { editedAt: "now" }, { avgHr: 300 }],
        get: VIEWERS,
        list: VIEWERS,
    }),
    part("samples/0", { forged: [{ version: 2 }, { columns: ["email"] }], get: OWNER, list: OWNER }),
    part("own/track", { forged: [{ trackPolyline: 7 }], get: OWNER }),
    part("own/analysis", { forged: [{ limits: "none" }, { body: { sex: "male", kcal: -1, legs: [] } }], get: OWNER }),
];
