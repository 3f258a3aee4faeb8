import assert from "node:assert/strict";
import { test } from "node:test";
import todaysAdvice from "../../../shared/insights/todaysAdvice.js";
import { dayAgo, plainHistory, TODAY } from "../../support/insights.js";
import { raceOf } from "../../support/progress.js";

const adviceFor = (changes, cards) => todaysAdvice(plainHistory(changes), cards);
const verdict = ({ level, range }) => [level, ...range];
const strained = (daysAgo) => (daysAgo < 3 ? { restingHr: 59 } : {});
const workout = (intensity, fields) => ({
    date: TODAY,
    name: "Repeats",
    intensity,
    durationSec: 3600,
    isAssigned: true,
    isDone: false,
    ...fields,
});

test("the level follows recovery and yesterday, and the range the athlete's typical day", () => {
    assert.deepEqual(verdict(adviceFor()), ["hard", 75, 110]);

    const afterLongRun = adviceFor({
        morningOn: () => null,
        runOn: (daysAgo) => daysAgo % 2 === 1 && { load: daysAgo === 1 ? 140 : 70 },
    });
    assert.deepEqual(verdict(afterLongRun), ["easy", 30, 55]);
    assert.equal(afterLongRun.reason, "Yesterday's load of 140 was well above your typical 70.");

    const unwell = adviceFor({ morningOn: strained });
    assert.deepEqual(verdict(unwell), ["rest", 0, 20]);
    assert.match(unwell.reason, /59 bpm .* normal 50 bpm/);
});

test("a newcomer starts gently, and a rest card keeps the day from being hard", () => {
    assert.deepEqual(verdict(adviceFor({ runOn: () => null, morningOn: () => null })), ["easy", 25, 50]);
    assert.equal(adviceFor({}, [{ kind: "rest" }]).level, "easy");
});

test("the advice does not retell a card that is on show", () => {
    const reasonBeside = (pattern) => adviceFor({ morningOn: strained }, [{ kind: "rest", pattern }]).reason;
    assert.equal(reasonBeside("raisedRestingHr"), "Your resting heart rate is up. The card has the details.");
    assert.match(reasonBeside("sleepDebt"), /59 bpm/);
});

test("the advice stops short of a load that would be called a spike", () => {
    const afterWeekOf = (load) =>
        adviceFor({
            morningOn: () => null,
            runOn: (daysAgo) => [2, 5].includes(daysAgo % 7) && { load: daysAgo < 7 ? load : 100 },
        });
    assert.deepEqual(
        [70, 110, 150].map((load) => afterWeekOf(load).level),
        ["hard", "easy", "rest"],
    );
    assert.match(afterWeekOf(150).reason, /2 of the last 6 days, for a load of 300/);
});

test("the days before a race are light, and race day is hard", () => {
    const before = (daysToGo) => adviceFor({ races: [raceOf({ date: dayAgo(-daysToGo) })] });
    assert.deepEqual(
        [2, 1, 0].map((daysToGo) => before(daysToGo).level),
        ["easy", "rest", "hard"],
    );
    assert.match(before(0).reason, /^Spring 10K is today/);
    assert.deepEqual([before(1).isRaceDay, before(0).isRaceDay], [false, true]);
});

test("a coach's workout is referred to and never replaced", () => {
    const easy = adviceFor({ workouts: [workout("easy")] });
    assert.deepEqual([easy.level, easy.workouts], ["easy", [workout("easy")]]);
    assert.match(easy.reason, /Do your coach's workout as it is set/);

    const clash = adviceFor({ workouts: [workout("hard")], morningOn: strained });
    assert.deepEqual(clash.workouts, [workout("hard")]);
    assert.match(clash.reason, /resting heart rate is up.*Your coach's workout still stands/);

    const others = [workout("easy", { isAssigned: false }), workout("easy", { date: dayAgo(-1) })];
    assert.deepEqual(adviceFor({ workouts: others }), adviceFor());
});
