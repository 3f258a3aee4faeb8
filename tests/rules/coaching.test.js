import { test } from "node:test";
import { deleteField, doc, getDocFromServer, setDoc, updateDoc } from "firebase/firestore";
import { TWO_REPEATS } from "../support/coaching.js";
import { assertFails, assertSucceeds, openRules } from "../support/rules.js";

const { as, put, reset } = await openRules();

const LINK = "coachLinks/coach_owner";
const PLAN = "users/owner/workoutPlans/assigned";
const plan = { ...TWO_REPEATS, athleteId: "owner", coachId: "coach", date: "2026-06-01", editedAt: 5 };
const link = (status) => ({ coachId: "coach", athleteId: "owner", status, sharesHealth: true });

const FOR_A_COACH = {
    [PLAN]: plan,
    "activities/owner_run": { ownerId: "owner", visibility: "followers", listed: true },
    "activities/owner_run/laps/0": { index: 0 },
    "users/owner/sharedLoadYears/2026": { year: "2026" },
    "users/owner/healthSummary/recent": { days: {} },
};

for (const [status, expect] of Object.entries({ active: assertSucceeds, invited: assertFails, ended: assertFails })) {
    test(`an ${status} coach reads and assigns ${status === "active" ? "what is shared" : "nothing"}`, async () => {
        await reset({ ...FOR_A_COACH, [LINK]: link(status) });
        const db = as("coach");
        for (const path of Object.keys(FOR_A_COACH)) await expect(getDocFromServer(doc(db, path)));
        await expect(setDoc(doc(db, "users/owner/workoutPlans/another"), plan));
        await expect(updateDoc(doc(db, PLAN), { date: "2026-06-02", editedAt: 6 }));
    });
}

test("neither a replay nor an edit takes away what the server wrote on a plan", async () => {
    await reset({ [PLAN]: { ...plan, syncStatus: "failed", syncFailure: "expired", syncedEdit: 5 } });
    for (const person of ["coach", "owner"]) {
        const ref = doc(as(person), PLAN);
        await assertFails(setDoc(ref, plan));
        await assertFails(updateDoc(ref, { syncStatus: "sent", editedAt: 6 }));
        await assertFails(updateDoc(ref, { syncStatus: deleteField(), editedAt: 6 }));
    }
});

test("a replay does not bring back a cancelled plan", async () => {
    await reset();
    await put({ "users/coach/tombstones/assigned": { deletedAt: 6 } });
    await assertFails(setDoc(doc(as("coach"), PLAN), plan));
});
