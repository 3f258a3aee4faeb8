import { useState } from "react";

import { usualPool } from "../../../shared/recording/details.js";
import { autoPauseDefault } from "../../../shared/recording/recording.js";
import { SPORTS } from "../../../shared/sports.js";
import { useRecordingPreferences } from "../../state/recordingPreferences.js";
import usePlan from "../coaching/usePlan.js";
import useTemplate from "../coaching/useTemplate.js";
import useRoute from "../routes/useRoute.js";
import useAthlete from "../session/useAthlete.js";

const goesOutdoors = (sport) => SPORTS[sport]?.places.includes("outdoor");

/** How the next recording is set up: what was picked here, over what the link asks for, over last time's choices. */
export default function useRecordChoices({ routeId = null, planId, templateId }) {
    const athlete = useAthlete();
    const last = useRecordingPreferences();
    const linkedRoute = useRoute(routeId).data ?? null;
    const linkedPlan = usePlan(athlete.id, planId).data;
    const linkedTemplate = useTemplate(templateId).data;
    const [picked, setPicked] = useState({});
    const workout = "workout" in picked ? picked.workout : (linkedPlan ?? linkedTemplate);

    const likely = [linkedRoute?.sport, last.sport, ...athlete.sports, "running"];
    const sport = workout?.sport ?? picked.sport ?? likely.find(linkedRoute ? goesOutdoors : Boolean);
    const usuallyIndoor = sport === last.sport ? last.indoor : SPORTS[sport].places[0] === "indoor";
    const indoor = picked.indoor ?? (linkedRoute ? !goesOutdoors(sport) : usuallyIndoor);
    const pool = last.pool ?? usualPool(athlete.units);
    const autoPause = autoPauseDefault(sport, indoor);

    // A new sport has its own usual place, and a new sport or place its own auto-pause. A workout is for one sport.
    function choose(given) {
        const next = given.workout?.sport ?? given.sport ?? sport;
        const changes = { ...(next !== sport && { workout: null }), ...given, sport: next };
        setPicked((before) => {
            const kept = { ...before };
            if (next !== sport) delete kept.indoor;
            if (next !== sport || "indoor" in changes) delete kept.autoPause;
            return { ...kept, ...changes };
        });
    }

    return [{ ...last, indoor, pool, autoPause, route: linkedRoute, ...picked, sport, workout }, choose];
}
