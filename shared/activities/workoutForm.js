// The part of the activity form that says what was done. A manual entry has all of it; a recorded or imported
// activity has only its sport, place and details, and its distance if the phone could not measure one.
import { z } from "zod/v3";
import { pickedDay, pickedTime } from "../input/picked.js";
import { speedOf } from "../analysis/numbers.js";
import { LONGEST_ACTIVITY_SEC } from "../analysis/statedFigures.js";
import stretchesOf from "../analysis/stretchesOf.js";
import { typedForm } from "../input/typedForm.js";
import { detailsDistanceM, detailsKind } from "../recording/details.js";
import { detailsSchema } from "../recording/detailsSchema.js";
import { SPORTS, TRIATHLON_SEGMENTS } from "../sports.js";
import { instantAt, localMinuteOfDay, localDay, MINUTE_MS, utcOffsetMin } from "../time/days.js";
import { formatDurationWords } from "../units/format.js";
import { askedFigures, figureFields } from "./figureFields.js";

export const EARLIEST_DAY = "1971-01-01";

const daySchema = pickedDay("Choose a date.").refine((day) => day >= EARLIEST_DAY, "Choose a date after 1970.");

const clockText = (wallTime) => new Date(wallTime).toISOString().slice(11, 16);

function savedFigures({ sport, legs }) {
    if (sport !== "triathlon") {
        const [leg] = legs;
        return { ...leg, swimM: leg.distanceM, kcal: leg.isKcalStated ? leg.kcal : null };
    }
    return Object.fromEntries(
        TRIATHLON_SEGMENTS.flatMap(({ kind }, order) => [
            [`${kind}Sec`, legs[order]?.durationSec || null],
            [`${kind}M`, legs[order]?.distanceM],
        ]),
    );
}

/** A new entry began an hour ago, but not before today did. */
function startingTime(activity, now, timeZone) {
    if (activity) return { day: activity.day, time: clockText(activity.startAt + activity.utcOffsetMin * MINUTE_MS) };
    const minute = Math.max(0, localMinuteOfDay(now, timeZone) - 60);
    return { day: localDay(now, timeZone), time: clockText(minute * MINUTE_MS) };
}

export function startingWorkout({ activity, sport, day, athlete, now }) {
    return {
        sport: activity?.sport ?? sport,
        indoor: activity?.indoor ?? SPORTS[sport].places[0] === "indoor",
        assisted: activity?.assisted ?? false,
        details: activity?.details ?? null,
        ...startingTime(activity, now, athlete.timeZone),
        ...(daySchema.safeParse(day).success && { day }),
        ...typedForm(figureFields(athlete.units), activity && savedFigures(activity)).defaultValues,
    };
}

/** The form keeps the details of a sport that was chosen before, in case the athlete goes back to it. */
export function detailsFor({ sport, indoor, details }) {
    const kind = detailsKind(sport, indoor);
    return details?.[kind] ? { [kind]: details[kind] } : null;
}

/** Whether a recording covered ground that neither GPS nor its details measured, as on a treadmill. */
export const needsTypedDistance = ({ sport, indoor }, hasTrack) =>
    !hasTrack && Boolean(SPORTS[sport].tempo) && !detailsKind(sport, indoor);

/** The names of the figures that the form asks for. */
export function typedFigures(values, activity) {
    if (!activity || activity.source === "manual") return askedFigures(values, detailsDistanceM(detailsFor(values)));
    if (activity.source !== "gps" || !needsTypedDistance(values, activity.hasTrack)) return [];
    return [values.sport === "swimming" ? "swimM" : "distanceM"];
}

/** `{ startAt, utcOffsetMin }`. An edit within its day keeps the activity's own offset, wherever the athlete is now. */
export function startOf({ day, time }, { activity, athlete }) {
    const [hours, minutes] = time.split(":").map(Number);
    const minuteOfDay = hours * 60 + minutes;
    if (day === activity?.day) {
        const startAt = Date.parse(day) + (minuteOfDay - activity.utcOffsetMin) * MINUTE_MS;
        return { startAt, utcOffsetMin: activity.utcOffsetMin };
    }
    const startAt = instantAt(day, minuteOfDay, athlete.timeZone);
    return { startAt, utcOffsetMin: utcOffsetMin(startAt, athlete.timeZone) };
}

function typedTotals(sport, figures) {
    if (sport !== "triathlon") {
        const { movingSec, distanceM, swimM, elevGainM, avgHr, avgPowerW, kcal } = figures;
        const stated = { movingSec, distanceM: distanceM ?? swimM, elevGainM, avgHr, avgPowerW, kcal };
        return { segments: [], totals: { elapsedSec: movingSec, ...stated } };
    }
    let elapsedSec = 0;
    const segments = TRIATHLON_SEGMENTS.map(({ kind, sport: legSport }) => {
        const durationSec = figures[`${kind}Sec`] ?? 0;
        const startSec = elapsedSec;
        elapsedSec += durationSec;
        return { kind, sport: legSport, startSec, durationSec, totals: { distanceM: figures[`${kind}M`] } };
    });
    return { segments, totals: { elapsedSec } };
}

/** `[field, message]` for whatever no single field can tell is wrong. */
function faultsOf(draft, now) {
    const tooFast = stretchesOf(draft)
        .filter(({ sport, durationSec, totals }) => speedOf(totals.distanceM, durationSec) > SPORTS[sport].maxSpeedMps)
        .map(({ kind, durationSec }) => [
            `${kind ?? "moving"}Sec`,
            `${formatDurationWords(durationSec)} is too fast for this distance. Type hours as 1:30:00.`,
        ]);
    return [
        ...tooFast,
        draft.startAt > now && ["time", "This is in the future."],
        draft.totals.elapsedSec > LONGEST_ACTIVITY_SEC && ["runSec", "An activity can last at most 100 hours."],
    ].filter(Boolean);
}

/** Turns the form's current `values` into a draft or, for an activity that was not typed in, into changes to its draft. */
export function workoutSchema(values, { activity, athlete, now }) {
    const described = {
        sport: z.string(),
        indoor: z.boolean(),
        assisted: z.boolean().transform((assisted) => assisted && values.sport === "cycling"),
        details: z.preprocess(() => detailsFor(values), detailsSchema),
    };
    const asked = typedFigures(values, activity);
    if (asked.length === 0) return z.object(described);

    const { shape } = typedForm(figureFields(athlete.units), activity && savedFigures(activity));
    if (activity?.source === "gps") {
        const [name] = asked;
        const isPossible = (distanceM) => distanceM <= SPORTS[values.sport].maxSpeedMps * activity.elapsedSec;
        return z
            .object({ ...described, [name]: shape[name].refine(isPossible, "This is too far for the time recorded.") })
            .transform(({ [name]: distanceM, ...changes }) => ({ ...changes, distanceM }));
    }
    return z
        .object({
            ...described,
            ...Object.fromEntries(asked.map((name) => [name, shape[name]])),
            day: daySchema,
            time: pickedTime("Choose a time."),
        })
        .transform(({ sport, indoor, assisted, details, ...typed }, context) => {
            const draft = {
                ...{ sport, indoor, assisted, details, source: "manual", samples: null },
                ...startOf(typed, { activity, athlete }),
                ...typedTotals(sport, typed),
            };
            for (const [field, message] of faultsOf(draft, now))
                context.addIssue({ code: "custom", path: [field], message });
            return draft;
        });
}

/** A stored draft with the form's changes. Other pool lengths or stations mean another distance. */
export function changedDraft(draft, { distanceM: typedM, ...changes }) {
    const changed = { ...draft, ...changes };
    const countedM = detailsDistanceM(changed.details);
    const distanceM = countedM && countedM !== detailsDistanceM(draft.details) ? countedM : typedM;
    return distanceM === undefined ? changed : { ...changed, totals: { ...changed.totals, distanceM } };
}
