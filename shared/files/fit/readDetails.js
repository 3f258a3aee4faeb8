import { DETAIL_LIMITS } from "../../recording/details.js";
import { GRADE_SCALES, gradeRank } from "../../recording/grades.js";
import { roundTo } from "../../units/conversions.js";
import { fieldNumbered, fitColumn } from "./fitColumns.js";
import { SPLIT } from "./messageNumbers.js";
import { poolOf } from "./readPool.js";

const CLIMB_FIELDS = { scale: 69, grade: 70, status: 71 };
const SENT_STATUSES = [1, 3];
// FIT starts YDS at 5.1, and from 5.10 has a grade without a letter before each "a".
const ydsGrade = (rank) => (rank < 9 ? `5.${rank + 1}` : `5.${Math.floor((rank + 41) / 5)}${"aabcd"[(rank + 1) % 5]}`);
const SCALE_BY_NUMBER = { 0: "yds", 1: "uiaa", 2: "french", 8: "v", 9: "font" };

function exerciseName(set, titles) {
    const [category] = set.category ?? [];
    const title = titles.find(
        (each) => each.exercise_category === category && each.exercise_name === set.category_subtype?.[0],
    );
    if (title?.wkt_step_name) return String(title.wkt_step_name).slice(0, DETAIL_LIMITS.nameLength);
    if (typeof category !== "string" || category === "unknown") return "Exercise";
    return category[0].toUpperCase() + category.slice(1).replace("_up", "-up").replace(/_/g, " ");
}

function exercisesOf({ set: sets, exercise_title: titles }) {
    const setsByName = new Map();
    for (const set of sets.filter((each) => each.set_type === "active")) {
        const name = exerciseName(set, titles);
        const reps = Math.min(set.repetitions ?? 0, DETAIL_LIMITS.reps);
        const weightKg = set.weight > 0 && set.weight <= DETAIL_LIMITS.weightKg ? roundTo(set.weight, 2) : null;
        if (!setsByName.has(name)) setsByName.set(name, []);
        setsByName.get(name).push({ reps, weightKg });
    }
    const exercises = [];
    for (const [name, rest] of setsByName) {
        while (rest.length > 0) exercises.push({ name, sets: rest.splice(0, DETAIL_LIMITS.sets) });
    }
    return exercises.length > 0 ? { exercises: exercises.slice(0, DETAIL_LIMITS.exercises) } : null;
}

/** The watch writes a split for each attempt. Failed attempts at a grade belong to the send that follows them. */
function climbsOf(index) {
    const [scales, ranks, statuses] = Object.values(CLIMB_FIELDS).map((n) => fitColumn(index, SPLIT, fieldNumbered(n)));
    const climbs = [];
    ranks?.forEach((rank, row) => {
        const scale = SCALE_BY_NUMBER[scales?.[row]];
        const grade = scale === "yds" ? ydsGrade(rank) : GRADE_SCALES[scale]?.grades[rank];
        if (gradeRank({ scale, grade }) < 0) return;
        const last = climbs.at(-1);
        const isRetry = last?.grade === grade && !last.sent && last.attempts < DETAIL_LIMITS.attempts;
        const attempts = isRetry ? climbs.pop().attempts + 1 : 1;
        climbs.push({ scale, grade, attempts, sent: SENT_STATUSES.includes(statuses?.[row]) });
    });
    return climbs.length > 0 ? { climbs: climbs.slice(0, DETAIL_LIMITS.climbs) } : null;
}

/** The sets, climbs or pool of a single-sport file, as an activity's `details`. */
export default function readDetails(sport, summary, index) {
    if (sport === "strength") return exercisesOf(summary);
    if (sport === "climbing") return climbsOf(index);
    return sport === "swimming" ? poolOf(summary) : null;
}
