// What FIT has no field for travels in Tercet's own exports as JSON, so that importing one restores the activity whole.
import { strFromU8, strToU8 } from "fflate";
import { z } from "zod/v3";
import { LAP_ZONES } from "../../analysis/laps.js";
import { LONGEST_ACTIVITY_SEC, statedFigures } from "../../analysis/statedFigures.js";
import { AUDIENCES } from "../../privacy/audiences.js";
import { DETAIL_LIMITS } from "../../recording/details.js";
import { GRADE_SCALES } from "../../recording/grades.js";
import { SPORTS, TRIATHLON_SEGMENTS } from "../../sports.js";
import joinBytes from "../archive/joinBytes.js";
import { exportedExternalId } from "../claims.js";
import { fitBytes } from "./fitColumns.js";
import { TERCET_NOTE } from "./messageNumbers.js";

const PIECE_BYTES = 250;

const name = z.string().max(DETAIL_LIMITS.nameLength);
const count = z.number().finite().nonnegative();
const rows = (limit, shape) => z.array(z.object(shape)).max(DETAIL_LIMITS[limit]);
const sport = z.enum(Object.keys(SPORTS));
const seconds = count.max(LONGEST_ACTIVITY_SEC);
const timing = { startSec: seconds, durationSec: seconds };
const positive = count.positive();

// FIT rounds these, needs a lap where there was none, and cannot tell a stated figure from an estimate.
const exactSchema = z.object({
    startAt: count,
    assisted: z.boolean(),
    totals: z.object({ elapsedSec: seconds.positive() }).catchall(count),
    pauses: z.array(z.object({ startSec: seconds, endSec: seconds })),
    segments: z.array(
        z.object({
            ...timing,
            kind: z.enum([...TRIATHLON_SEGMENTS.map(({ kind }) => kind), "leg", "transition"]),
            sport,
            totals: z.record(count),
        }),
    ),
    laps: z.array(z.object({ ...timing, zone: z.enum(Object.keys(LAP_ZONES)).nullable() }).catchall(count.nullable())),
});

const limitsSchema = z
    .object({
        sex: z.enum(["male", "female", "other"]),
        ageYears: count,
        weightKg: positive,
        hrRest: positive,
        hrMax: positive,
        ftpW: positive.nullable(),
    })
    .refine(({ hrRest, hrMax }) => hrRest < hrMax);

const noteSchema = z.object({
    externalId: z.string().min(1).max(300),
    source: z.enum(["gps", "manual", "file", "watch"]),
    sport,
    indoor: z.boolean(),
    utcOffsetMin: z.number().int().min(-1080).max(1080),
    title: z.string(),
    details: z
        .union([
            z.null(),
            z.object({
                exercises: rows("exercises", { name, sets: rows("sets", { reps: count, weightKg: count.nullable() }) }),
            }),
            z.object({
                climbs: rows("climbs", {
                    scale: z.enum(Object.keys(GRADE_SCALES)),
                    grade: name,
                    attempts: count,
                    sent: z.boolean(),
                }),
            }),
            z.object({
                stations: rows("stations", {
                    name,
                    kind: z.enum(["run", "station"]),
                    durationSec: count,
                    distanceM: count.nullable(),
                }),
            }),
            z.object({ pool: z.object({ lengthM: count, unit: z.enum(["m", "yd"]), lengths: count }) }),
        ])
        .catch(null),
    choices: z.object({
        notes: z.string(),
        effort: z.number().int().min(1).max(10).nullable(),
        hideMap: z.boolean(),
        excludeFromRecords: z.boolean(),
        standsAlone: z.boolean(),
        preferredAt: z.number().int().nullable(),
        visibility: z.enum(AUDIENCES).optional(),
    }),
    // Without these, the file's own messages and the importing athlete's limits serve.
    exact: exactSchema.optional().catch(undefined),
    limits: limitsSchema.optional().catch(undefined),
});

/** Measured again from the file's rounded samples, the distance and the ascent would come out a little different. */
function withMeasures(stretch, { distanceM, elevGainM }) {
    return { ...stretch, totals: { ...statedFigures({ distanceM, elevGainM }), ...stretch.totals } };
}

/** False once the file was cut short, or trimmed or moved in time by a tool that kept the note. */
const stillFits = ({ startAt, totals }, draft) =>
    Math.abs(totals.elapsedSec - draft.totals.elapsedSec) <= 1 &&
    Math.abs(startAt - (draft.startAt ?? startAt)) <= 1000;

/** The note on a stored activity and its draft, in pieces that each fit a FIT field. */
export function tercetNotePieces(activity, draft) {
    const externalId = exportedExternalId(activity);
    const segments = draft.segments.map((segment, order) => withMeasures(segment, activity.legs[order]));
    const exact = { ...withMeasures(draft, activity), segments };
    const note = noteSchema.parse({ ...activity, externalId, choices: activity, exact, limits: draft.limits });
    const bytes = strToU8(JSON.stringify(note));
    return Array.from({ length: Math.ceil(bytes.length / PIECE_BYTES) }, (_, piece) =>
        bytes.subarray(piece * PIECE_BYTES, (piece + 1) * PIECE_BYTES),
    );
}

export function withTercetNote(draft, index) {
    const pieces = fitBytes(index, TERCET_NOTE, 0).filter(Boolean);
    if (pieces.length === 0) return draft;
    try {
        const { exact, ...note } = noteSchema.parse(JSON.parse(strFromU8(joinBytes(pieces))));
        return { ...draft, ...note, ...(exact && stillFits(exact, draft) && exact) };
    } catch {
        // Another maker uses the same message number for something else.
        return draft;
    }
}
