import createHealthConnectSdk from "../../dev/standIns/watch/createHealthConnectSdk.js";
import createHealthKit from "../../dev/standIns/watch/createHealthKit.js";
import { factsOf, settledEntry } from "../../dev/standIns/watch/healthFacts.js";
import createAppleHealth from "../../frontend/services/watch/createAppleHealth.js";
import createHealthConnect from "../../frontend/services/watch/createHealthConnect.js";

const STORES = {
    "Apple Health": [createHealthKit, createAppleHealth],
    "Health Connect": [createHealthConnectSdk, createHealthConnect],
};

export const STORE_NAMES = Object.keys(STORES);

/** A real adapter over its stand-in library, on a `phone` that allows all but its `refused` groups. */
export function phoneWith(storeName) {
    const entries = [];
    let facts = [];
    const phone = {
        refused: new Set(),
        questions: [],
        aheadMs: 0,
        hasHealthConnect: true,
        now: () => Date.now() + phone.aheadMs,
        facts: () => (facts ??= factsOf(entries)),
        wasAsked: () => phone.questions.length > 0,
        isAllowed: (group) => phone.wasAsked() && !phone.refused.has(group),
        ask: (groups) => phone.questions.push(groups),
        write(type, options) {
            entries.push(settledEntry(type, options));
            facts = null;
        },
    };
    const [createLibrary, createAdapter] = STORES[storeName];

    return { phone, healthStore: createAdapter(createLibrary(phone)) };
}
