import test from "node:test";
import { doc, getDocFromServer, setDoc } from "firebase/firestore";
import { MEASURES } from "../../shared/health/measures.js";
import { assertFails, assertSucceeds, openRules } from "../support/rules.js";
import healthRows from "./matrix/health.js";

const { as, put, reset } = await openRules();

test("a coach reads health only while the link is active and the athlete shares it", async () => {
    await reset(Object.fromEntries(healthRows.map(({ path, data }) => [path, data])));
    for (const link of [
        { status: "active", sharesHealth: false },
        { status: "invited", sharesHealth: true },
    ]) {
        await put({ "coachLinks/coach_owner": link });
        for (const { path } of healthRows) await assertFails(getDocFromServer(doc(as("coach"), path)));
    }
});

test("the rules take exactly the app's ranges, from every source on one full day", async () => {
    await reset();
    const date = "2027-01-07";
    const reading = (name, value) => [
        name,
        { value, at: 1, importId: "an-import", ...(name === "hrvMs" && { method: "sdnn" }) },
    ];
    const save = (source, readings) =>
        setDoc(
            doc(as("owner"), `users/owner/healthDays/${date}`),
            { date, isHistory: false, [source]: Object.fromEntries(readings) },
            { merge: true },
        );

    for (const source of ["manual", "file", "healthStore"]) {
        for (const edge of ["min", "max"]) {
            await assertSucceeds(
                save(
                    source,
                    Object.entries(MEASURES).map(([name, range]) => reading(name, range[edge])),
                ),
            );
        }
    }
    for (const [name, { min, max }] of Object.entries(MEASURES)) {
        for (const value of [min - 0.1, max + 0.1]) await assertFails(save("manual", [reading(name, value)]));
    }
});
