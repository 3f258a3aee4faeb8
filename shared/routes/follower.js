import { clamp } from "../arithmetic.js";
import { layCourse, metresToCourse, passesNear } from "./course.js";
import { rankPasses } from "./rankPasses.js";
import { findTurns } from "./turns.js";

const MIN_MOVE_M = 5;
// Leaving takes more than coming back, so that riding along the limit does not flip between the two.
const OFF_ROUTE_M = 50;
const ON_ROUTE_M = 30;
const STRAYS_TO_LEAVE = 3;
const WRONG_WAY_M = 90;
const RIGHT_WAY_M = 25;
const JUMP_M = 60;
const FINISH_M = 20;
const MIN_FOLLOWED_M = 200;
const LEAD_SEC = 12;
const MIN_LEAD_M = 45;
const MAX_LEAD_M = 250;
const THEN_M = 50;
// On a stretch that is used both ways, the direction is unknown until the athlete has moved a little.
const SETTLING_M = 10;

const NO_CUES = Object.freeze([]);

/** `status` is "approaching", "following", "wrongWay", "offRoute" or "finished". */
export const NOT_STARTED = Object.freeze({
    status: "approaching",
    alongM: 0,
    awayM: null,
    nextTurn: 0,
    cues: NO_CUES,
    point: null,
    ranking: [],
    strays: 0,
    followedM: 0,
    extremeM: 0,
    promptedTurn: -1,
});

export function prepareRoute(line) {
    const course = layCourse(line);
    return { ...course, turns: findTurns(course) };
}

function firstTurnAfter(turns, alongM, guess) {
    let index = guess;
    while (index > 0 && turns[index - 1].alongM > alongM) index--;
    while (index < turns.length && turns[index].alongM <= alongM) index++;
    return index;
}

function enter(state, status, cue) {
    state.status = status;
    state.extremeM = state.alongM;
    if (cue) state.cues = [{ kind: cue }];
    if (status === "following") state.promptedTurn = state.nextTurn - 1;
}

function stray(route, state) {
    state.awayM = metresToCourse(route, state.point);
    state.strays += 1;
    if (state.strays < STRAYS_TO_LEAVE) return;
    state.ranking = [];
    if (state.status === "following" || state.status === "wrongWay") enter(state, "offRoute", "offRoute");
}

/** `extremeM` is the furthest that the athlete has come in the direction that they are going. */
function updateStatus(route, state, hasJumped) {
    const { status, alongM } = state;
    const leftM = route.lengthM - alongM;
    if (status === "approaching") enter(state, "following", "joined");
    else if (status === "offRoute") enter(state, "following", "backOnRoute");
    else if (status === "wrongWay") {
        state.extremeM = Math.min(state.extremeM, alongM);
        if (alongM > state.extremeM + RIGHT_WAY_M) enter(state, "following", "backOnRoute");
    } else if (hasJumped && leftM > FINISH_M) enter(state, "following");
    else if (status === "following") {
        state.extremeM = Math.max(state.extremeM, alongM);
        const hasFollowed = state.followedM >= Math.min(MIN_FOLLOWED_M, route.lengthM / 2);
        if (leftM <= FINISH_M) enter(state, "finished", hasFollowed ? "finished" : null);
        else if (alongM < state.extremeM - WRONG_WAY_M) enter(state, "wrongWay", "wrongWay");
    }
}

function promptTurn({ turns }, state, speedMps) {
    const index = state.nextTurn;
    const turn = turns[index];
    if (!turn || index <= state.promptedTurn || (state.ranking.length > 1 && state.followedM < SETTLING_M)) return;
    const inM = turn.alongM - state.alongM;
    if (inM > clamp(speedMps * LEAD_SEC, MIN_LEAD_M, MAX_LEAD_M)) return;
    const following = turns[index + 1]?.alongM - turn.alongM <= THEN_M ? turns[index + 1] : null;
    state.cues = [...state.cues, { kind: "turn", turn, inM, following }];
    state.promptedTurn = following ? index + 1 : index;
}

/** The state after one more fix `{ lat, lng, speedMps }`. Its `cues` are what to tell the athlete now. */
export function followRoute(route, previous, fix) {
    const point = route.plane.project(fix);
    const movedM = previous.point ? Math.hypot(point.x - previous.point.x, point.y - previous.point.y) : 0;
    if (previous.point && movedM < MIN_MOVE_M) {
        return previous.cues.length > 0 ? { ...previous, cues: NO_CUES } : previous;
    }

    const state = { ...previous, point, cues: NO_CUES };
    const passes = passesNear(route, point, OFF_ROUTE_M);
    const reachM = previous.ranking.length > 0 ? OFF_ROUTE_M : ON_ROUTE_M;
    if (!passes.some((pass) => pass.awayM <= reachM)) {
        stray(route, state);
        return state;
    }

    const { lengthM, turns } = route;
    state.ranking = rankPasses(passes, { earlier: previous.ranking, movedM, lastAlongM: previous.alongM, lengthM });
    state.alongM = state.ranking[0].alongM;
    state.awayM = state.ranking[0].awayM;
    state.strays = 0;
    state.nextTurn = firstTurnAfter(turns, state.alongM, previous.nextTurn);
    if (previous.status === "following") state.followedM += movedM;
    updateStatus(route, state, Math.abs(state.alongM - previous.alongM) > movedM + JUMP_M);
    if (state.status === "following") promptTurn(route, state, fix.speedMps || 0);
    return state;
}

/** What the live view shows of a state. */
export function guidanceOf(route, { status, alongM, awayM, nextTurn }) {
    const turn = route.turns[nextTurn] ?? null;
    const { lengthM } = route;
    return { status, awayM, turn, turnInM: turn && turn.alongM - alongM, leftM: lengthM - alongM, lengthM };
}
