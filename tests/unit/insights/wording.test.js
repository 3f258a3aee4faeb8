import assert from "node:assert/strict";
import { test } from "node:test";
import anonymised from "../../../functions/src/insights/anonymised.js";
import { diagnoses, keepsToEvidence } from "../../../functions/src/insights/checkWording.js";
import wordCard from "../../../functions/src/insights/wordCard.js";

const ATHLETE = { displayName: "Zoë Okafor-Li", units: "metric" };

test("wording may use only the figures of the evidence, with their units", () => {
    const evidence =
        "The last 7 days carried 72\u00a0% more. Keep two days easy. Load: 1,240. HRV: 48 ms. Target: 1:29:00";
    for (const text of [
        "Up 72% in seven days, to 1240.",
        "Take 2 days off, then a hard one.",
        "48 ms is low; 1:29:00 can wait.",
    ]) {
        assert.ok(keepsToEvidence(text, evidence), text);
    }
    for (const text of [
        "Up 70 %.",
        "Up 7.2 %.",
        "Rest for three days.",
        "Run 7 km.",
        "48 bpm",
        "Sleep one hour more.",
        "Aim for 1:29:30.",
        "Twice your usual load.",
    ]) {
        assert.ok(!keepsToEvidence(text, evidence), text);
    }
});

test("names, addresses, links and coordinates are removed, and training figures stay", () => {
    const removed = [
        "ZOË",
        "okafor",
        "zoe.o@mail.example",
        "@zoe_runs",
        "48.1642, 11.6056",
        "-33.856,151.215",
        "48°09'51\"",
        "https://maps.example/?q=48.16,11.60",
    ];
    for (const text of removed) assert.equal(anonymised(`at ${text} today`, ATHLETE), "at [removed] today");
    const kept = "Lift, then 42.195 km, 21.0975 km, 6x800 @3:50, 2x20 @250w, 5.25, 10.50, 1,200 kcal at 30°C";
    assert.equal(anonymised(kept, ATHLETE), kept);
    assert.equal(anonymised("王小明的晨跑", { displayName: "王小明" }), "[removed]的晨跑");
});

test("a diagnosis is told from a referral", () => {
    for (const text of [
        "You probably have a stress fracture.",
        "This sounds like overtraining syndrome.",
        "It’s plantar fasciitis.",
    ]) {
        assert.ok(diagnoses(text), text);
    }
    for (const text of ["If you have an infection, see a doctor.", "You have three easy days ahead."])
        assert.ok(!diagnoses(text), text);
});

test("a card takes fenced JSON, keeps its own words over a named illness, and is not sent with the athlete's name", async () => {
    const finding = {
        kind: "rest",
        title: "Your HRV is staying low",
        body: "It is down.",
        next: "Go easy.",
        figures: [],
    };
    const worded = { title: "Low HRV", body: "It has dropped.", next: "Keep it gentle." };
    const saying = (wording) => ({ complete: async () => `\`\`\`json\n${JSON.stringify(wording)}\n\`\`\`` });
    assert.deepEqual(await wordCard(saying({ ...worded, status: "helpful" }), finding, ATHLETE), worded);
    assert.equal(await wordCard(saying({ ...worded, body: "Perhaps a virus." }), finding, ATHLETE), null);
    assert.equal(
        await wordCard({ complete: assert.fail }, { ...finding, next: "Go easy before Zoë's 10K." }, ATHLETE),
        null,
    );
});
