import assert from "node:assert/strict";
import { test } from "node:test";
import replyTo from "../../../dev/servers/ai/replyTo.js";
import checkedReply from "../../../functions/src/insights/checkedReply.js";
import { chatMessages } from "../../../functions/src/insights/prompts.js";
import summariseAthlete from "../../../functions/src/insights/summariseAthlete.js";
import findPatterns from "../../../shared/insights/findPatterns.js";
import historyOn from "../../support/histories/historyOn.js";
import { PLANTED_PATTERNS, plantedLife } from "../../support/histories/plantedLife.js";
import { dayAgo, plainHistory } from "../../support/insights.js";
import { raceOf } from "../../support/progress.js";

const NOTHING_LEFT = "I can't answer that from the figures that I have.";
const LAST_RUN = {
    day: dayAgo(2),
    sport: "running",
    movingSec: 6660,
    distanceM: 19_700,
    avgHr: 146,
    load: 184,
    notes: "",
};

const summary = summariseAthlete(
    plainHistory({
        morningOn: (daysAgo) => (daysAgo === 0 ? { hrvMs: 57, sleepMin: 492 } : {}),
        races: [raceOf({ date: dayAgo(-37), targetSec: 2940 })],
        food: { [dayAgo(1)]: { kcal: 2180, mealCount: 4 } },
    }),
    { activities: [LAST_RUN] },
);
const checked = (reply, question = "How am I doing?", earlier = []) =>
    checkedReply(reply, { summary, question, earlier });
const changed = (replies) => replies.filter((reply) => checked(reply) !== reply);

test("a reply may quote and round the athlete's figures", () => {
    const replies = [
        `Your readiness is ${summary.recovery.readinessToday} out of 100.`,
        "Your HRV is 57 ms, against a normal 60, and your resting heart rate is 50 bpm.",
        "You slept 8 hours and 12 minutes. That is 8.2 hours, or 8h 12m, and you need 7 h 40 min.",
        "On June 10 you ran about 20 km in 111 minutes at 146 bpm, for a load of 184.",
        "You ate 2180 calories, weigh 75 kg and have an FTP of 250 watts.",
        "Spring 10K is on 19 July, about five weeks away, and your target is 49:00.",
        "The last 7 days were much like the last four weeks.",
        "I can't see your VO2 max or VO₂ max, but Zone 2 builds it.",
    ];
    assert.deepEqual(changed(replies), []);
});

test("a card's evidence counts for the measure that the card is about", () => {
    const history = plainHistory({ morningOn: (daysAgo) => (daysAgo < 5 ? { hrvMs: daysAgo === 0 ? 30 : 45 } : {}) });
    const conversation = { summary: summariseAthlete(history, { activities: [] }), question: "Why?", earlier: [] };
    assert.equal(checkedReply("Your HRV has averaged 42 ms.", conversation), "Your HRV has averaged 42 ms.");
});

test("advice may name any figure", () => {
    const replies = [
        "Run 30 minutes easy.",
        "Your HRV is 57 ms, so run 35–45 minutes and keep your heart rate under 135 bpm.",
        "Warm up for 15 minutes, then do 6 × 800 m at 4:35 /km with 90 s of jogging.",
        "Cut your long run to 14 km, and reduce your volume by 25%.",
        "I’d suggest two rest days, and you could add a 25-minute swim twice a week.",
        "A 25-minute walk would help. Forty-five minutes is plenty.",
        "Tomorrow, aim for 9 hours of sleep and 65 g of carbohydrate an hour.",
        "Take a gel after 45 minutes, and eat your last meal 3 hours before the start.",
        "If your resting heart rate stays 8 beats above normal for three days, rest.",
        "Today is a good day for an easy 25-minute run. How about 35 minutes on the bike instead?",
        "Run easy for 25 minutes, keeping your cadence near 175.",
        "Stay between 128 and 138 bpm on your easy runs.",
        "Most adults need 7 to 9 hours.",
        "Try this:\n1. 12 min easy.\n2. 5 × 3 min hard (2 min jog)\n- 11 min easy",
    ];
    assert.deepEqual(changed(replies), []);
});

test("a figure that the data does not hold is not stated, not even within advice", () => {
    const replies = [
        "Your HRV is 43 ms.",
        "HRV: 43 ms",
        "Well done on a 24 km long run.",
        "About 82 km.",
        "You ran 82 km last week.",
        "You run sixty-two kilometres a week.",
        "That's 35% more than usual.",
        "Your load has doubled.",
        "Your risk of a setback is 73.4 %.",
        "Your race is on 19 August.",
        "You could finish in 44:10.",
        "Sleep averaged 5.5 hours.",
        "Run volume: 82 km.",
        "Rest today, since you have trained 13 days in a row.",
        "Go easy after 13 days without a break.",
        "Run less than the 82 km you covered.",
        "Build on your 82 km week.",
        "Stay under your maximum of 201 bpm.",
        "Cut your volume from 82 km to 60 km.",
        "Ride at your FTP (280 W) for 20 minutes.",
        "Get more sleep: 4.5 hours a night isn't enough.",
        "Recover from yesterday's 31 km.",
        // These numbers stand in the summary, but for something else.
        "Your readiness is 57.",
        "Your resting heart rate is 146 bpm.",
        "Your VO2 max is 50.",
        "You slept 7 h 12 min.",
        "You weigh 75 lb.",
    ];
    assert.deepEqual(
        replies.filter((reply) => checked(reply) !== NOTHING_LEFT),
        [],
    );
});

test("only the sentence with the invented figure goes, and a referral never goes with it", () => {
    assert.equal(
        checked("Your HRV is 57 ms. You ran 82.5 km this week. Run 30 minutes easy."),
        "Your HRV is 57 ms. Run 30 minutes easy.\n\nPart of this answer was left out, because it gave a figure that is not in your data.",
    );
    assert.match(checked("Stop for now. Your pulse was 212 bpm, so see a doctor."), /only a doctor can/);
});

test("what the athlete said may be repeated, but earlier advice is no data", () => {
    const reply = "Your 33 km hike was a big day.";
    assert.equal(checked(reply, "I hiked 33 km. What now?"), reply);
    assert.equal(checked(reply, "And now?", [{ question: "I hiked 33 km.", answer: "Rest." }]), reply);
    assert.equal(checked(reply, "And now?", [{ question: "What next?", answer: "Hike 33 km." }]), NOTHING_LEFT);
});

test("replies that only quote the summary pass whole, on any history and in both units", () => {
    for (const [index, pattern] of PLANTED_PATTERNS.entries()) {
        const life = historyOn(plantedLife(pattern, 1));
        const history = {
            ...life,
            athlete: { ...life.athlete, displayName: "Zoë", units: index % 2 ? "imperial" : "metric" },
        };
        for (const askedAbout of [null, findPatterns(history)[0]]) {
            const own = summariseAthlete(history, { activities: [], askedAbout });
            for (const question of ["race", "sleep", "food", "week", "today"]) {
                const conversation = { summary: own, earlier: [], question };
                const reply = replyTo(chatMessages(conversation, history.athlete));
                assert.equal(checkedReply(reply, conversation), reply);
            }
        }
    }
});
