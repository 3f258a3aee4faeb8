import assert from "node:assert/strict";
import { test } from "node:test";
import chooseFinding from "../../../shared/insights/chooseFinding.js";
import endOfQuietHours from "../../../shared/insights/endOfQuietHours.js";
import liveCards from "../../../shared/insights/liveCards.js";
import { DAY_MS } from "../../../shared/time/days.js";

const NOON = Date.parse("2026-06-12T12:00Z");

const finding = (key, kind, weight) => ({ key, kind, weight, liveDays: 3, repeatDays: 7 });
const [SPIKE, FUEL, LONG_RUN, FRESH] = [
    finding("spike", "rest", 90),
    finding("fuel", "pattern", 66),
    finding("longRun", "race", 62),
    finding("fresh", "push", 52),
];

function cardOf({ key, kind }, daysAgo, status) {
    const showFrom = NOON - daysAgo * DAY_MS;
    return { key, kind, status, showFrom, createdAt: showFrom, showUntil: showFrom + 3 * DAY_MS };
}

const chosen = (findings, { said = [], rated = [], showFrom = NOON } = {}) =>
    chooseFinding(findings, { said, rated, showFrom, timeZone: "UTC" });

test("the most important finding that was not said lately is chosen", () => {
    assert.equal(chosen([FUEL, SPIKE]), SPIKE);
    assert.equal(chosen([FUEL, SPIKE], { said: [cardOf(SPIKE, 6)] }), FUEL);
    assert.equal(chosen([FUEL, SPIKE], { said: [cardOf(SPIKE, 7)] }), SPIKE);
    assert.equal(chosen([SPIKE], { said: [FUEL, LONG_RUN, FRESH].map((said) => cardOf(said, 0)) }), null);
});

test("helpful makes a kind more likely, and dismissing makes it rarer", () => {
    assert.equal(chosen([FUEL, LONG_RUN], { rated: [cardOf(LONG_RUN, 20, "helpful")] }), LONG_RUN);
    assert.equal(chosen([FUEL, LONG_RUN], { rated: [cardOf(FUEL, 20, "dismissed")] }), LONG_RUN);
    assert.equal(chosen([FUEL, LONG_RUN], { rated: [cardOf(FUEL, 70, "dismissed")] }), FUEL);

    function cardsInEightWeeks(...statuses) {
        const said = [];
        for (let day = 0; day < 56; day++) {
            const rated = statuses.map((status) => cardOf(FUEL, 1, status));
            if (chosen([FUEL], { said, rated, showFrom: NOON + day * DAY_MS })) said.push(cardOf(FUEL, -day));
        }
        return said.length;
    }
    assert.deepEqual(
        [["helpful"], [], ["dismissed"], ["dismissed", "dismissed"]].map((statuses) => cardsInEightWeeks(...statuses)),
        [10, 8, 7, 6],
    );
});

test("a dismissal pauses its kind, but not an urgent warning", () => {
    const [sleep, hrv] = [finding("sleep", "rest", 72), finding("hrv", "rest", 80)];
    const dismissed = (daysAgo) => ({ said: [cardOf(sleep, daysAgo)], rated: [cardOf(sleep, daysAgo, "dismissed")] });
    assert.deepEqual(
        [chosen([hrv], dismissed(1)), chosen([hrv], dismissed(2)), chosen([SPIKE], dismissed(0))],
        [null, hrv, SPIKE],
    );
});

test("push is neither chosen nor shown beside rest", () => {
    assert.equal(chosen([FRESH], { said: [cardOf(SPIKE, 2)] }), null);
    assert.equal(chosen([FRESH], { said: [cardOf(SPIKE, 3)] }), FRESH);
    assert.deepEqual(liveCards([cardOf(SPIKE, 0), cardOf(FRESH, 1)], NOON), [cardOf(SPIKE, 0)]);
});

test("a held card shows from its time, a day's card also on a slow clock, and neither once it is stale or dismissed", () => {
    const held = { ...cardOf(FUEL, 0), createdAt: NOON - DAY_MS / 4 };
    assert.deepEqual(
        [NOON - 1, NOON, NOON + 3 * DAY_MS].map((now) => liveCards([held], now).length),
        [0, 1, 0],
    );
    assert.equal(liveCards([cardOf(FUEL, 0)], NOON - 90_000).length, 1);
    assert.equal(liveCards([cardOf(FUEL, 0, "dismissed")], NOON).length, 0);
});

test("quiet hours run from 22:00 to 07:00 on the athlete's own clock", () => {
    for (const [timeZone, offset] of [
        ["America/Los_Angeles", "-07:00"],
        ["Asia/Kathmandu", "+05:45"],
        ["Pacific/Auckland", "+12:00"],
    ]) {
        const at = (dayAndTime) => Date.parse(`2026-06-${dayAndTime}${offset}`);
        assert.deepEqual(
            ["12T21:59", "12T22:00", "13T00:00", "13T06:59", "13T07:00"].map((time) =>
                endOfQuietHours(at(time), timeZone),
            ),
            [null, at("13T07:00"), at("13T07:00"), at("13T07:00"), null],
        );
    }
});
