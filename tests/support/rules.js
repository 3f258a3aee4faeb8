import { randomUUID } from "node:crypto";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { doc, setLogLevel, writeBatch } from "firebase/firestore";
import buildRules from "../../scripts/lib/buildRules.js";

export { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";

// The client logs every refusal, and these tests cause them on purpose.
setLogLevel("silent");

/** Everyone in their relation to "owner". Each name but "signedOut" is also a uid. */
export const PEOPLE = ["owner", "follower", "coach", "endedCoach", "blocked", "stranger", "signedOut"];
export const SIGNED_IN = PEOPLE.filter((person) => person !== "signedOut");
export const VIEWERS = ["owner", "follower", "coach"];
export const OWNER = ["owner"];

export const readBy = (people) => ({ get: people, list: people });

const link = (coachId, status) => ({ coachId, athleteId: "owner", status, sharesHealth: true });

const circle = (ties) => ({ following: [], blocked: [], blockedBy: [], ...ties });

const RELATIONS = {
    ...Object.fromEntries(SIGNED_IN.map((uid) => [`accounts/${uid}`, { createdAt: 1 }])),
    "coachLinks/coach_owner": link("coach", "active"),
    "coachLinks/endedCoach_owner": link("endedCoach", "ended"),
    "circles/follower": circle({ following: ["owner"] }),
    "circles/owner": circle({ blocked: ["blocked"] }),
    "circles/blocked": circle({ blockedBy: ["owner"] }),
};

/**
 * An empty project under the real rules, in which PEOPLE have accounts. `as(uid)` is that user's Firestore client;
 * `put({ path: data })` writes past the rules, and null deletes; `reset({ path: data })` starts afresh.
 */
export async function openRules() {
    const environment = await initializeTestEnvironment({
        projectId: `demo-${randomUUID().slice(0, 8)}`,
        firestore: { rules: buildRules() },
    });
    const clients = new Map([["signedOut", environment.unauthenticatedContext().firestore()]]);
    // The context lasts only as long as its callback, which is therefore left open.
    const server = await new Promise((resolve) => {
        environment.withSecurityRulesDisabled((context) => new Promise(() => resolve(context.firestore())));
    });

    function as(uid) {
        if (!clients.has(uid)) clients.set(uid, environment.authenticatedContext(uid).firestore());
        return clients.get(uid);
    }

    function put(documents) {
        const batch = writeBatch(server);
        for (const [path, data] of Object.entries(documents)) {
            if (data) batch.set(doc(server, path), data);
            else batch.delete(doc(server, path));
        }
        return batch.commit();
    }

    async function reset(documents) {
        await environment.clearFirestore();
        await put({ ...RELATIONS, ...documents });
    }

    await reset();
    return { as, put, reset };
}
