import { useState } from "react";

import editActivity from "../../../backend/activities/editActivity.js";
import loadRecorded from "../../../backend/activities/loadRecorded.js";
import changeMedia from "../../../backend/media/changeMedia.js";
import storedDraft from "../../../shared/activities/storedDraft.js";
import { changedDraft } from "../../../shared/activities/workoutForm.js";
import changedFields from "../../../shared/data/changedFields.js";
import ActivityForm from "../../components/activities/ActivityForm.js";
import MissingActivity from "../../components/activities/MissingActivity.js";
import WorkoutFields from "../../components/activities/WorkoutFields.js";
import useActivity from "../../hooks/activities/useActivity.js";
import useFiguresShown from "../../hooks/activities/useFiguresShown.js";
import useWorkoutForm from "../../hooks/activities/useWorkoutForm.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useGoBack from "../../hooks/useGoBack.js";
import { notifyDone } from "../../utils/notify.js";

const TITLE = "Edit activity";

function Editor({ activity, opened, athlete }) {
    const goBack = useGoBack();
    const workout = useWorkoutForm({ activity: opened });

    async function editedDraft() {
        const changes = await workout.read();
        return changedDraft(storedDraft({ activity, ...(await loadRecorded(activity)) }), changes);
    }

    async function save({ media, ...fields }, allowLeave) {
        const draft = workout.isDirty ? await editedDraft() : null;
        await editActivity(activity, changedFields(fields, opened), { athlete, draft });
        await changeMedia(activity, { opened: opened.media, chosen: media });
        notifyDone("Changes saved");
        allowLeave();
        goBack();
    }

    return (
        <ActivityForm
            title={TITLE}
            back="close"
            submitLabel="Save changes"
            draft={workout.outline}
            saved={opened}
            dirty={workout.isDirty}
            onSave={save}
        >
            <WorkoutFields workout={workout} activity={opened} />
        </ActivityForm>
    );
}

/** The form starts from the activity as it is now, but not without calories that were typed: saving would drop them. */
function Opening({ activity, athlete }) {
    const figures = useFiguresShown(activity);
    const [opened, setOpened] = useState(null);
    const hasTypedKcal = activity.source === "manual" && activity.legs[0].isKcalStated;
    if (!opened && (!hasTypedKcal || figures.status === "ready")) setOpened(figures.data);
    if (!opened) return <MissingActivity title={TITLE} back="close" result={figures} />;
    return <Editor activity={activity} opened={opened} athlete={athlete} />;
}

export default function EditActivity({ route }) {
    const athlete = useAthlete();
    const result = useActivity(route.params?.activityId);
    if (result.data?.ownerId !== athlete.id) return <MissingActivity title={TITLE} back="close" result={result} />;
    return <Opening key={result.data.id} activity={result.data} athlete={athlete} />;
}
