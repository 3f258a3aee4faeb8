// Prints what the app's own import and analysis make of a file: npm run inspect -- FILE
import { realpathSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import analyseDraft from "../shared/activities/analyseDraft.js";
import { rounded } from "../shared/analysis/numbers.js";
import readWorkoutFile from "../shared/files/readWorkoutFile.js";

// None of the figures printed depends on the athlete.
const ANY_ATHLETE = { sex: "other", birthDate: "1990-01-01", weightKg: 70, hrRest: 60, hrMax: 190, ftpW: null };
const DIGITS = 3;

const roundedValues = (figures) =>
    Object.fromEntries(Object.entries(figures).map(([name, value]) => [name, rounded(value, DIGITS)]));

const figuresOf = ({ movingSec, distanceM, elevGainM, avgHr, avgPowerW }) =>
    roundedValues({ movingSec, distanceM: distanceM ?? 0, elevGainM, avgHr, avgPowerW });

function bestOf(legs) {
    function across(kind, better) {
        const best = {};
        for (const [key, value] of legs.flatMap((leg) => Object.entries(leg.best[kind]))) {
            best[key] = better(value, best[key] ?? value);
        }
        return roundedValues(best);
    }
    return { powerW: across("powerW", Math.max), fastestSec: across("fastestSec", Math.min) };
}

function inspectDraft(draft) {
    const analysis = analyseDraft(draft, ANY_ATHLETE);
    return {
        sport: draft.sport,
        title: draft.title ?? null,
        externalId: draft.externalId,
        startAt: draft.startAt === null ? null : new Date(draft.startAt).toISOString(),
        elapsedSec: rounded(analysis.elapsedSec, DIGITS),
        ...figuresOf(analysis),
        laps: analysis.laps,
        segments: draft.segments.map(({ totals, ...segment }, order) => {
            const leg = analysis.legs[order];
            return { order, ...segment, ...figuresOf(leg), best: bestOf([leg]) };
        }),
        best: bestOf(analysis.legs),
        details: draft.details,
    };
}

/** Rejects with the reason that the app would show. A health file that names no time zone is read in UTC. */
export async function inspectFile(bytes) {
    const { activities, routes, workouts, health, isWhole } = readWorkoutFile(new Uint8Array(bytes));
    return {
        activities: activities.map((draft) => ({ ...inspectDraft(draft), isWhole })),
        routes: routes.map(({ name, distanceM }) => ({ name, distanceM: rounded(distanceM, DIGITS) })),
        workouts,
        health: health.map(({ measuredAt, stressCount, ...day }) => ({ ...day, source: "file" })),
    };
}

async function printFile(path) {
    try {
        if (!path) throw new Error("Name a FIT, GPX or TCX file: npm run inspect -- FILE");
        // npm runs scripts in the project's root, and keeps where it was called from in INIT_CWD.
        const from = process.env.npm_lifecycle_event === "inspect" ? process.env.INIT_CWD : ".";
        console.log(JSON.stringify(await inspectFile(await readFile(resolve(from, path))), null, 4));
    } catch (error) {
        console.error(error.message);
        process.exitCode = 1;
    }
}

const isRunDirectly =
    process.argv[1]?.endsWith(".js") && realpathSync(process.argv[1]) === fileURLToPath(import.meta.url);
if (isRunDirectly) printFile(process.argv[2]);
