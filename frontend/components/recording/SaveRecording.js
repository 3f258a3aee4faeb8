import { useMemo, useState } from "react";

import { needsTypedDistance } from "../../../shared/activities/workoutForm.js";
import { detailsDistanceM } from "../../../shared/recording/details.js";
import { detailsSchema } from "../../../shared/recording/detailsSchema.js";
import { hasRunOut } from "../../../shared/recording/recording.js";
import toDraft from "../../../shared/recording/toDraft.js";
import useDescription from "../../hooks/recording/useDescription.js";
import useAction from "../../hooks/useAction.js";
import abandonRecording from "../../logic/recording/abandonRecording.js";
import { logEvent } from "../../logic/recording/recorder.js";
import saveRecording from "../../logic/recording/saveRecording.js";
import { openPage } from "../../navigation/navigationRef.js";
import { confirm } from "../../state/overlayStore.js";
import { notifyDone, notifyError } from "../../utils/notify.js";
import ActivityForm from "../activities/ActivityForm.js";
import ActionPill from "../common/ActionPill.js";
import Button from "../common/Button.js";
import DetailsEditor from "./details/DetailsEditor.js";
import RecordedSummary from "./RecordedSummary.js";
import TypedDistance from "./TypedDistance.js";
import UntickedSets from "./UntickedSets.js";

const DISCARD = {
    title: "Discard this recording?",
    message: "It has not been saved, and cannot be brought back.",
    confirmLabel: "Discard",
    cancelLabel: "Keep it",
    destructive: true,
};

const RESUME = {
    title: "Resume recording?",
    message: "The figures that you corrected here go back to those recorded. All else that you entered is kept.",
    confirmLabel: "Resume recording",
};

const withTyped = (draft, details, typedM) => ({
    ...draft,
    details,
    totals: draft.samples?.lat ? draft.totals : { ...draft.totals, distanceM: typedM || detailsDistanceM(details) },
});

export default function SaveRecording({ recording }) {
    const [recorded] = useState(() => toDraft(recording));
    const { corrections, correct, describe, dropCorrections } = useDescription(recording);
    const { details = recorded.details, typedM = null } = corrections;
    const setDetails = (next) => correct({ details: next });
    const draft = useMemo(() => withTyped(recorded, details, typedM), [recorded, details, typedM]);
    const edited = details !== recorded.details || typedM !== null;

    async function save(fields, allowLeave) {
        const { data, error } = detailsSchema.safeParse(details);
        if (error) return notifyError(error.issues[0].message);
        if (Number.isNaN(typedM)) return notifyError("Correct the distance, or leave it empty.");
        await saveRecording(
            { id: recording.setup.activityId, draft: withTyped(recorded, data, typedM), fields },
            () => {
                allowLeave();
                openPage("Feed");
                notifyDone("Activity saved");
            },
        );
    }

    async function resume() {
        if (edited && !(await confirm(RESUME))) return;
        dropCorrections();
        logEvent("resume");
    }

    const discard = useAction(async () => {
        if (!(await confirm(DISCARD))) return;
        await abandonRecording(recording);
        notifyDone("Recording discarded");
    });

    return (
        <ActivityForm
            title="Save activity"
            back="close"
            actions={!hasRunOut(recording, recording.lastEventAt) && <ActionPill label="Resume" onPress={resume} />}
            draft={draft}
            saved={recording.description}
            keepFields={describe}
            onSave={save}
            after={<Button label="Discard recording" variant="destructive" onPress={() => discard.run()} />}
        >
            <RecordedSummary draft={draft} />
            {needsTypedDistance(draft, draft.samples?.lat) && (
                <TypedDistance draft={draft} value={typedM} onChange={(next) => correct({ typedM: next })} />
            )}
            {!edited && (
                <UntickedSets
                    exercises={recording.details?.exercises}
                    onInclude={(exercises) => setDetails({ exercises })}
                />
            )}
            <DetailsEditor sport={draft.sport} indoor={draft.indoor} value={details} onChange={setDetails} />
        </ActivityForm>
    );
}
