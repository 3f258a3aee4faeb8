import saveActivity from "../../../backend/activities/saveActivity.js";
import { PICKABLE_SPORTS } from "../../../shared/sports.js";
import ActivityForm from "../../components/activities/ActivityForm.js";
import WorkoutFields from "../../components/activities/WorkoutFields.js";
import useWorkoutForm from "../../hooks/activities/useWorkoutForm.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import { haptic } from "../../utils/haptics.js";

const isPickable = (sport) => PICKABLE_SPORTS.some(({ id }) => id === sport);

export default function ManualEntry({ navigation, route }) {
    const athlete = useAthlete();
    const sport = [route.params?.sport, ...athlete.sports, "running"].find(isPickable);
    const workout = useWorkoutForm({ sport, day: route.params?.day });

    async function save(fields, allowLeave) {
        const activityId = await saveActivity({ draft: await workout.read(), athlete, fields });
        haptic("success");
        allowLeave();
        navigation.replace("ActivityDetail", { activityId });
    }

    return (
        <ActivityForm title="Manual entry" back="close" draft={workout.outline} dirty={workout.isDirty} onSave={save}>
            <WorkoutFields workout={workout} />
        </ActivityForm>
    );
}
