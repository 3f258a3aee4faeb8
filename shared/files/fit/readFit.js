import fileRoute from "../drafts/fileRoute.js";
import sportFromWords from "../sportFromWords.js";
import decodeSummary from "./decodeSummary.js";
import indexFit from "./indexFit.js";
import readFitActivities from "./readFitActivities.js";
import readFitHealth from "./readFitHealth.js";
import readFitWorkout from "./readFitWorkout.js";
import readRecords from "./readRecords.js";

function readCourse(index, { course: [course = {}] }) {
    const { lat = [], lng, altitudeM } = readRecords(index, []);
    const points = Array.from(lat, (_, row) => ({
        lat: lat[row],
        lng: lng?.[row],
        altitudeM: altitudeM?.[row] ?? NaN,
    }));
    return fileRoute({ name: course.name, sport: sportFromWords(course.sport).sport, points });
}

function readByType(index, summary, timeZone) {
    switch (summary.file_id[0]?.type ?? "activity") {
        case "activity":
        case "activity_summary":
            return { activities: readFitActivities(index, summary) };
        case "course":
            return { routes: [readCourse(index, summary)].filter(Boolean) };
        case "workout":
            return { workouts: [readFitWorkout(summary)].filter(Boolean) };
        default:
            // Sleep and HRV files have types that FIT's profile does not name.
            return { health: readFitHealth(index, summary, timeZone) };
    }
}

export default function readFit(bytes, timeZone) {
    const index = indexFit(bytes);
    return { ...readByType(index, decodeSummary(index), timeZone), isWhole: index.isWhole };
}
