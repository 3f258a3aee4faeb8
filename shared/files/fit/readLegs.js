import { statedFigures } from "../../analysis/statedFigures.js";
import { indexAtLeast } from "../../samples/columns.js";
import { legEnd } from "../drafts/groupLegs.js";
import sportFromWords from "../sportFromWords.js";
import { secondsOf } from "./fitUnits.js";

const VAGUE_SPORTS = [undefined, "generic", "training", "fitness_equipment", "all"];
const CLOCK_SLACK_SEC = 60;
const FEW_RECORDS = 10;
// A clock that is corrected on the way leaves the last records past the stated end. They are still part of the track.
const LONGEST_CORRECTION_SEC = 300;

function sportOf({ sport, sub_sport: subSport, sport_profile_name: profileName, name }) {
    // The name of the watch's profile is the athlete's own text, so it speaks only where the sport says nothing.
    return sportFromWords(sport, subSport, VAGUE_SPORTS.includes(sport) ? (profileName ?? name) : "");
}

function sessionLeg(session, profile) {
    return {
        ...sportOf({ ...profile, ...session }),
        start: secondsOf(session.start_time),
        durationSec: session.total_elapsed_time || session.total_timer_time,
        totals: statedFigures({
            movingSec: session.total_timer_time,
            distanceM: session.total_distance,
            elevGainM: session.total_ascent,
            avgHr: session.avg_heart_rate,
            avgPowerW: session.avg_power,
            kcal: session.total_calories,
        }),
    };
}

/** A session's own times stand unless they would leave its records outside. */
function fittedToRecords(stated, timeSec) {
    if (timeSec.length < 2) return stated;
    const [first, last] = [timeSec[0], timeSec.at(-1)];
    if (!(stated.durationSec >= 1)) return { ...stated, start: first, durationSec: last - first };

    const isStartWrong =
        !(stated.start <= last && legEnd(stated) >= first) ||
        (indexAtLeast(timeSec, stated.start - CLOCK_SLACK_SEC) > FEW_RECORDS &&
            legEnd(stated) > last + CLOCK_SLACK_SEC);
    const leg = isStartWrong ? { ...stated, start: first } : stated;
    // Some apps give the timer's time as the elapsed time too, or swap the two.
    const omitsPauses =
        !(leg.durationSec > leg.totals.movingSec + 1) &&
        timeSec.length - indexAtLeast(timeSec, legEnd(leg) + CLOCK_SLACK_SEC) > FEW_RECORDS;
    if (!omitsPauses) return { ...leg, slackSec: LONGEST_CORRECTION_SEC };
    // A distance that comes from the records needs their moving time, or the pace is wrong.
    const movingSec = leg.totals.distanceM ? leg.durationSec : null;
    return { ...leg, durationSec: last - leg.start, totals: statedFigures({ ...leg.totals, movingSec }) };
}

const isUsable = (leg) => leg.start >= 0 && leg.durationSec >= 1;

/** A watch names each sport as it begins and sums it up as it ends, so a dead battery leaves a last leg unstated. */
function unfinishedLegs(finished, profiles, timeSec) {
    if (finished.length === 0 || profiles.length <= finished.length) return [];
    const start = Math.ceil(legEnd(finished.at(-1)));
    return [{ ...sportOf(profiles[finished.length]), start, durationSec: timeSec.at(-1) - start, totals: {} }];
}

/** A file's sessions as legs. Where the session is empty or missing, the records make one. */
export default function readLegs({ session: sessions, sport: profiles, lap: laps }, timeSec, isWhole) {
    const finished = sessions.map((session) => sessionLeg(session)).filter(isUsable);
    const legs = isWhole ? finished : [...finished, ...unfinishedLegs(finished, profiles, timeSec).filter(isUsable)];
    if (legs.length > 1) return legs;
    const session = sessions.find((each) => isUsable(sessionLeg(each))) ?? sessions[0] ?? {};
    return [fittedToRecords(sessionLeg(session, { sport: laps[0]?.sport, ...profiles[0] }), timeSec)].filter(isUsable);
}
