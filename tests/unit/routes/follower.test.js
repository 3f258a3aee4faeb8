import assert from "node:assert/strict";
import test from "node:test";
import seededRandom from "../../../dev/seed/drafts/random.js";
import { cueWords, turnWords } from "../../../shared/routes/cueWords.js";
import { followRoute, NOT_STARTED, prepareRoute } from "../../../shared/routes/follower.js";
import { corners, placeAt, travel } from "../../support/ground.js";

const LOOP = "0,0 400,0 400,300 0,300 0,0";
const OUT_AND_BACK = "0,0 400,0 400,500 400,0 0,0";
const EIGHT = "0,0 300,0 300,300 0,300 0,-300 -300,-300 -300,0 0,0";
const LEFT = "Turn left";
const RIGHT = "Turn right";

function follow(routeCorners, fixes) {
    const route = prepareRoute(corners(routeCorners).map(placeAt));
    let state = NOT_STARTED;
    const states = fixes.map((fix) => (state = followRoute(route, state, fix)));
    const cues = states.flatMap((each) => each.cues);
    return { state, states, cues, said: cues.map((cue) => (cue.turn ? turnWords(cue.turn) : cue.kind)) };
}

/** Holds on foot and on a bike, with clean fixes and with noisy ones. */
function assertCues(routeCorners, pathCorners, expected) {
    for (let seed = 0; seed < 20; seed++) {
        const random = seededRandom(seed);
        const options = { speedMps: seed % 2 ? 9 : 3, wobble: () => (seed < 2 ? 0 : random.between(-3, 3)) };
        assert.deepEqual(follow(routeCorners, travel(corners(pathCorners), options)).said, expected, `seed ${seed}`);
    }
}

test("a loop does not finish at its start", () => {
    assertCues(LOOP, LOOP, ["joined", LEFT, LEFT, LEFT, "finished"]);
    assertCues(LOOP, `0,120 ${LOOP}`, ["joined", LEFT, LEFT, LEFT, "finished"]);
});

test("an out-and-back gives each corner its own direction", () => {
    assertCues(OUT_AND_BACK, OUT_AND_BACK, ["joined", LEFT, "Turn around", RIGHT, "finished"]);
});

test("turning back early on an out-and-back carries on along the way home", () => {
    assertCues(OUT_AND_BACK, "0,0 400,0 400,300 400,0 0,0", ["joined", LEFT, RIGHT, "finished"]);
});

test("a figure of eight is followed straight through its crossing", () => {
    assertCues(EIGHT, EIGHT, ["joined", LEFT, LEFT, LEFT, RIGHT, RIGHT, RIGHT, "finished"]);
});

test("laps of one circuit are counted in order", () => {
    const laps = "0,0 400,0 400,300 0,300 0,4 404,4 404,304 4,304 4,0";
    assertCues(laps, "0,4 404,4 404,304 4,304 0,0 400,0 400,300 0,300 0,0", [
        "joined",
        ...Array(7).fill(LEFT),
        "finished",
    ]);
});

test("joining midway starts from there, without a warning on the way to it", () => {
    assertCues(LOOP, "900,100 400,100 400,300 0,300 0,0", ["joined", LEFT, LEFT, "finished"]);
});

test("joining an out-and-back takes the direction of travel", () => {
    assertCues(OUT_AND_BACK, "400,470 400,0 0,0", ["joined", RIGHT, "finished"]);
    assertCues(OUT_AND_BACK, "400,200 400,500 400,0 0,0", ["joined", "Turn around", RIGHT, "finished"]);
});

test("leaving the route and coming back are each said once, and a skipped turn is not", () => {
    const shortcut = "0,0 200,0 200,300 0,300 0,0";
    assertCues(LOOP, shortcut, ["joined", "offRoute", "backOnRoute", LEFT, "finished"]);
});

test("weaving along the off-route limit warns once", () => {
    assertCues("0,0 2000,0", "0,0 100,0 200,70 300,40 400,70 500,40 600,70", ["joined", "offRoute"]);
});

test("going the wrong way is said, and the missed turn is prompted again", () => {
    const doubledBack = "0,0 400,0 400,60 400,0 150,0 400,0 400,150";
    assertCues(LOOP, doubledBack, ["joined", LEFT, "wrongWay", "backOnRoute", LEFT]);
});

test("one wild fix is not off the route", () => {
    const fixes = travel(corners("0,0 300,0"));
    fixes[40] = { ...placeAt([120, 150]), at: fixes[40].at };
    assert.deepEqual(follow(LOOP, fixes).said, ["joined"]);
});

test("off the route, the state says how far away it is", () => {
    const { state } = follow(LOOP, travel(corners("0,0 200,0 200,-600"), { speedMps: 6 }));
    assert.equal(state.status, "offRoute");
    assert.ok(Math.abs(state.awayM - 600) < 2);
});

test("a faster athlete is told earlier, in their own units", () => {
    const [onFoot, onBike] = [3, 10].map((speedMps) => follow(LOOP, travel(corners(LOOP), { speedMps })).cues[1]);
    assert.equal(cueWords(onFoot, "metric"), "In 40 metres, turn left.");
    assert.equal(cueWords(onBike, "metric"), "In 120 metres, turn left.");
    assert.equal(cueWords(onBike, "imperial"), "In 400 feet, turn left.");
});

test("two turns close together share one prompt", () => {
    const jog = "0,0 300,0 300,35 600,35";
    const spoken = follow(jog, travel(corners(jog))).cues.map((cue) => cueWords(cue, "metric"));
    assert.deepEqual(spoken.slice(1, -1), ["In 40 metres, turn left, then turn right."]);
});
