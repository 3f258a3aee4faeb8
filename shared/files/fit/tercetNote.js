// What FIT has no field for travels in Tercet's own exports as JSON, so that importing one restores the activity whole.
import { strFromU8, strToU8 } from "fflate";
import { z } from "zod/v3";
import { DETAIL_LIMITS } from "../../recording/details.js";
import { GRADE_SCALES } from "../../recording/grades.js";
import { SPORTS } from "../../sports.js";
import joinBytes from "../archive/joinBytes.js";
import { exportedExternalId } from "../claims.js";
import { fitBytes } from "./fitColumns.js";
import { TERCET_NOTE } from "./messageNumbers.js";

const PIECE_BYTES = 250;

const name = z.string().max(DETAIL_LIMITS.nameLength);
const count = z.number().finite().nonnegative();
const rows = (limit, shape) => z.array(z.object(shape)).max(DETAIL_LIMITS[limit]);

const noteSchema = z.object({
    externalId: z.string().min(1).max(300),
    source: z.enum(["gps", "manual", "file", "watch"]),
    sport: z.enum(Object.keys(SPORTS)),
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
        // A file can keep an activity private, but never publish one.
        visibility: z.literal("private").optional(),
    }),
});

/** The note on a stored activity, in pieces that each fit a FIT field. */
export function tercetNotePieces({ visibility, ...activity }) {
    const choices = { ...activity, ...(visibility === "private" && { visibility }) };
    const note = noteSchema.parse({ ...activity, externalId: exportedExternalId(activity), choices });
    const bytes = strToU8(JSON.stringify(note));
    return Array.from({ length: Math.ceil(bytes.length / PIECE_BYTES) }, (_, piece) =>
        bytes.subarray(piece * PIECE_BYTES, (piece + 1) * PIECE_BYTES),
    );
}

export function withTercetNote(draft, index) {
    const pieces = fitBytes(index, TERCET_NOTE, 0).filter(Boolean);
    if (pieces.length === 0) return draft;
    try {
        return { ...draft, ...noteSchema.parse(JSON.parse(strFromU8(joinBytes(pieces)))) };
    } catch {
        // Another maker uses the same message number for something else.
        return draft;
    }
}
