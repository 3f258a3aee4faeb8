import assert from "node:assert/strict";
import { test } from "node:test";
import removeWorkout from "../../functions/src/watch/removeWorkout.js";
import sendWorkout from "../../functions/src/watch/sendWorkout.js";
import writeFitWorkout from "../../shared/files/fit/writeFitWorkout.js";
import { newAthlete } from "../support/server.js";
import { connectWatch, isolatedWatch } from "../support/watch.js";

const { context, watchOf } = await isolatedWatch();

function planFor(uid, day, durationSec) {
    const name = "Hills & strides";
    const steps = [{ kind: "interval", durationSec, distanceM: null, targetType: "none" }];
    return {
        uid,
        workoutId: "coach_1",
        day,
        name,
        bytes: writeFitWorkout({ name, sport: "running", steps }, Date.now()),
    };
}

test("a workout sent twice is on the watch once, as last sent, until it is removed", async () => {
    const { id: uid } = await newAthlete(context);
    await connectWatch(context, uid);
    assert.deepEqual(await sendWorkout(context, planFor(uid, "2030-05-01", 600)), { failure: null });
    assert.deepEqual(await sendWorkout(context, planFor(uid, "2030-05-02", 900)), { failure: null });
    assert.deepEqual(
        (await watchOf(uid).workouts()).map(({ day, name, workout }) => [day, name, workout.steps[0].durationSec]),
        [["2030-05-02", "Hills & strides", 900]],
    );

    const remove = () => removeWorkout(context, { uid, workoutId: "coach_1" });
    assert.deepEqual([await remove(), await remove()], [{ failure: null }, { failure: null }]);
    assert.deepEqual(await watchOf(uid).workouts(), []);
});

test("a workout that cannot be sent says why", async () => {
    const { id: uid } = await newAthlete(context);
    const failureOf = async (within = context) => (await sendWorkout(within, planFor(uid, "2030-05-01", 600))).failure;
    assert.equal(await failureOf(), "notConnected");
    await connectWatch(context, uid);
    assert.equal(await failureOf({ ...context, gateways: { watch: null } }), "notConnected");
    await watchOf(uid).fail();
    assert.equal(await failureOf(), "platform");
    await watchOf(uid).recover();
    await watchOf(uid).expire();
    assert.equal(await failureOf(), "expired");
    await connectWatch(context, uid);
    assert.equal(await failureOf(), null);
});
