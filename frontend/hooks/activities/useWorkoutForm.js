import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { startingWorkout, startOf, workoutSchema } from "../../../shared/activities/workoutForm.js";
import { SPORTS, TRIATHLON_SEGMENTS } from "../../../shared/sports.js";
import { getServices } from "../../state/services.js";
import useAthlete from "../session/useAthlete.js";

const now = () => getServices().clock.now();

function segmentsOf(sport, activity) {
    if (activity && activity.source !== "manual") return activity.isMultisport ? activity.legs : [];
    return sport === "triathlon" ? TRIATHLON_SEGMENTS : [];
}

/**
 * The state of WorkoutFields, for a new entry (`sport`, `day`) or for an `activity`. `outline` is enough of a draft for
 * ActivityForm. `read()` resolves with the draft or its changes, and rejects when a field is wrong.
 */
export default function useWorkoutForm({ activity, sport, day }) {
    const athlete = useAthlete();
    const [defaultValues] = useState(() => startingWorkout({ activity, sport, day, athlete, now: now() }));
    const form = useForm({
        defaultValues,
        resolver: (values, ...rest) =>
            zodResolver(workoutSchema(values, { activity, athlete, now: now() }))(values, ...rest),
    });
    const values = useWatch({ control: form.control });

    // Another sport starts in its usual place, unless a saved activity's own place suits it.
    const savedPlace = activity && (activity.indoor ? "indoor" : "outdoor");
    useEffect(() => {
        function followSport({ values: { sport: chosen } }) {
            if (chosen === lastSport) return;
            lastSport = chosen;
            const { places } = SPORTS[chosen];
            form.setValue("indoor", (places.includes(savedPlace) ? savedPlace : places[0]) === "indoor");
        }
        let lastSport = form.getValues("sport");
        return form.subscribe({ name: "sport", formState: { values: true }, callback: followSport });
    }, [form, savedPlace]);

    const read = () =>
        new Promise((resolve, reject) => {
            form.handleSubmit(resolve, () => reject(new Error("Check the fields marked in red.")))().catch(reject);
        });

    const outline = {
        segments: segmentsOf(values.sport, activity),
        sport: values.sport,
        assisted: values.assisted && values.sport === "cycling",
        hasTrack: activity?.hasTrack ?? false,
        ...startOf(values.day && values.time ? values : defaultValues, { activity, athlete }),
    };
    return { form, values, outline, read, isDirty: form.formState.isDirty };
}
