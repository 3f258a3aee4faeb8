import { elevationUnit, inUnit } from "../units/conversions.js";

const NOW_M = 15;
const SPOKEN_UNITS = { m: { name: "metres", step: 10 }, ft: { name: "feet", step: 50 } };
const TURN_VERBS = { slight: "Bear", turn: "Turn", sharp: "Turn sharp" };
const NEWS = {
    joined: "You are on the route.",
    offRoute: "You are off the route.",
    backOnRoute: "Back on the route.",
    wrongWay: "You are going the wrong way along the route.",
    finished: "You have reached the end of the route.",
};

export const turnWords = ({ shape, side }) => (shape === "back" ? "Turn around" : `${TURN_VERBS[shape]} ${side}`);

/** What to say for one of the follower's cues: "In 50 metres, turn left, then bear right." */
export function cueWords(cue, units) {
    if (cue.kind !== "turn") return NEWS[cue.kind];
    const action = turnWords(cue.turn) + (cue.following ? `, then ${turnWords(cue.following).toLowerCase()}` : "");
    if (cue.inM < NOW_M) return `${action}.`;
    const unit = elevationUnit(units);
    const { name, step } = SPOKEN_UNITS[unit.label];
    return `In ${Math.round(inUnit(cue.inM, unit) / step) * step} ${name}, ${action.toLowerCase()}.`;
}
