import { randomUUID } from "node:crypto";
import storeHealthReadings from "../../functions/src/health/storeHealthReadings.js";
import summariseHealthDays from "../../functions/src/health/summariseHealthDays.js";
import askCoach from "../../functions/src/insights/askCoach.js";
import runCoach from "../../functions/src/insights/runCoach.js";
import { CARDS_A_DAY } from "../../shared/insights/chooseFinding.js";
import { COACH_MODES } from "../../shared/insights/modes.js";
import { coachSettingsPath, saidPath } from "../../shared/insights/paths.js";
import { addDays, instantAt } from "../../shared/time/days.js";
import replyTo from "../servers/ai/replyTo.js";

const EVENING_MINUTE = 19 * 60;
const SHORT_NIGHTS_MIN = [352, 371, 338, 364, 390];
const QUESTIONS = ["Am I on track for my race?", "How is my recovery?"];

/** Gives the detectors a pattern that is there on any weekday. */
async function addShortNights(context, uid, today) {
    const dates = SHORT_NIGHTS_MIN.map((_, index) => addDays(today, -1 - index));
    const readings = dates.map((date, index) => ({ date, sleepMin: SHORT_NIGHTS_MIN[index] }));
    await storeHealthReadings(context, { uid, readings, isHistory: true });
    await summariseHealthDays(context, uid, dates);
}

/** The real coach, run yesterday evening: its cards then show at any hour, and leave today's three places free. */
export default async function seed(context, { athlete: { id: uid, timeZone }, today }) {
    const { db } = context;
    const at = (minutes) => ({
        ...context,
        clock: { now: () => instantAt(addDays(today, -1), EVENING_MINUTE + minutes, timeZone) },
        gateways: { ai: { complete: async (messages) => replyTo(messages) } },
    });

    await addShortNights(context, uid, today);
    // What it said while the earlier steps ran rested on half of the data.
    await Promise.all([db.recursiveDelete(db.collection(`users/${uid}/insights`)), db.doc(saidPath(uid)).delete()]);
    for (let run = 0; run < CARDS_A_DAY; run++) await runCoach(at(-run), uid, `demo/${run}`);

    await db.doc(coachSettingsPath(uid)).set({ mode: COACH_MODES.ai, editedAt: at(1).clock.now() });
    for (const [index, text] of QUESTIONS.entries()) {
        await askCoach.run(at(2 + index), { uid, input: { id: randomUUID(), text } });
    }
}
