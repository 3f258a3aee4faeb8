// A watch that sets its clock on the way, or lies paused in a drawer, spreads an hour's workout over weeks.
import { LONGEST_ACTIVITY_SEC } from "../../analysis/statedFigures.js";
import { clamp } from "../../arithmetic.js";
import { STRAY_GAP_SEC } from "../drafts/orderReadings.js";
import { secondsOf } from "./fitUnits.js";

/** The runs of readings between long gaps, each with the shift that brings it next to the longest. */
function runsOf(timeSec) {
    const runs = [{ from: timeSec[0], to: timeSec[0], shiftSec: 0 }];
    for (const time of timeSec) {
        const last = runs.at(-1);
        if (time - last.to <= STRAY_GAP_SEC) last.to = time;
        else runs.push({ from: time, to: time, shiftSec: last.shiftSec + last.to + 1 - time });
    }
    const longest = runs.reduce((a, b) => (b.to - b.from > a.to - a.from ? b : a));
    return runs.map((run) => ({ ...run, shiftSec: run.shiftSec - longest.shiftSec }));
}

function closedUpTime(runs, time) {
    const { from, to, shiftSec } = runs.find((run) => time <= run.to + STRAY_GAP_SEC / 2) ?? runs.at(-1);
    return clamp(time, from, to) + shiftSec;
}

function isSpread([session, ...others], timeSec) {
    const { total_timer_time: timerSec, total_elapsed_time: elapsedSec } = session ?? {};
    if (others.length > 0 || timeSec.length < 2 || !(timerSec > 0 && timerSec <= LONGEST_ACTIVITY_SEC)) return false;
    return elapsedSec > LONGEST_ACTIVITY_SEC || timeSec.at(-1) - timeSec[0] > elapsedSec + STRAY_GAP_SEC;
}

/** A file's summary and readings without the days that its own timer did not count. */
export default function closeUpDays(summary, readings) {
    if (!isSpread(summary.session, readings.timeSec)) return { summary, readings };
    const runs = runsOf(readings.timeSec);
    const closedUp = (time) => closedUpTime(runs, time);
    const timeSec = readings.timeSec.map(closedUp);

    function moved(message) {
        const { total_timer_time: timerSec = 0, total_elapsed_time: elapsedSec } = message;
        const start = secondsOf(message.start_time);
        const holdsGap = elapsedSec > timeSec.at(-1) - timeSec[0] + STRAY_GAP_SEC;
        return {
            ...message,
            start_time: new Date(closedUp(start) * 1000),
            timestamp: new Date(closedUp(secondsOf(message.timestamp)) * 1000),
            total_elapsed_time: holdsGap
                ? Math.max(timerSec, closedUp(start + elapsedSec) - closedUp(start))
                : elapsedSec,
        };
    }
    const [session, lap, event] = [summary.session, summary.lap, summary.event].map((list) => list.map(moved));
    return { summary: { ...summary, session, lap, event }, readings: { ...readings, timeSec } };
}
