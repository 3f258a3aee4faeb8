import { useMemo, useState } from "react";
import { useDebouncedCallback } from "use-debounce";

import { needsTypedDistance } from "../../../shared/activities/workoutForm.js";
import { detailsDistanceM } from "../../../shared/recording/details.js";
import { detailsSchema } from "../../../shared/recording/detailsSchema.js";
import { hasRunOut } from "../../../shared/recording/recording.js";
import toDraft from "../../../shared/recording/toDraft.js";
import useAction from "../../hooks/useAction.js";
import { discardRecording, logEvent } from "../../logic/recording/recorder.js";
import saveRecording from "../../logic/recording/saveRecording.js";
import { openPage } from "../../navigation/navigationRef.js";
import { confirm, confirmDiscard } from "../../state/overlayStore.js";
import { notifyDone, notifyError } from "../../utils/notify.js";
import ActivityForm from "../activities/ActivityForm.js";
import ActionPill from "../common/ActionPill.js";
import Button from "../common/Button.js";
import DetailsEditor from "./details/DetailsEditor.js";
import RecordedSummary from "./RecordedSummary.js";
import TypedDistance from "./TypedDistance.js";
import UntickedSets from "./UntickedSets.js";

const TYPING_PAUSE_MS = 500;

const DISCARD = {
    title: "Discard this recording?",
    message: "It has not been saved, and cannot be brought back.",
    confirmLabel: "Discard",
    cancelLabel: "Keep it",
    destructive: true,
};

const logDescription = ({ title, notes, media, effort, visibility, hideMap }) =>
    logEvent("describe", { description: { title, notes, media, effort, visibility, hideMap } });

const withTyped = (draft, details, typedM) => ({
    ...draft,
    details,
    totals: draft.samples?.lat ? draft.totals : { ...draft.totals, distanceM: typedM || detailsDistanceM(details) },
});

export default function SaveRecording({ recording }) {
    const [recorded] = useState(() => toDraft(recording));
    const [details, setDetails] = useState(recorded.details);
    const [typedM, setTypedM] = useState(null);
    const draft = useMemo(() => withTyped(recorded, details, typedM), [recorded, details, typedM]);
    const edited = details !== recorded.details || typedM !== null;
    const describeSoon = useDebouncedCallback(logDescription, TYPING_PAUSE_MS);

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
        if (edited && !(await confirmDiscard())) return;
        describeSoon.flush();
        logEvent("resume");
    }

    const discard = useAction(async () => {
        if (!(await confirm(DISCARD))) return;
        await discardRecording();
        notifyDone("Recording discarded");
    });

    return (
        <ActivityForm
            title="Save activity"
            back="close"
            actions={!hasRunOut(recording, recording.lastEventAt) && <ActionPill label="Resume" onPress={resume} />}
            draft={draft}
            saved={recording.description}
            dirty={edited}
            onFieldsChange={describeSoon}
            onSave={save}
            after={<Button label="Discard recording" variant="destructive" onPress={() => discard.run()} />}
        >
            <RecordedSummary draft={draft} />
            {needsTypedDistance(draft, draft.samples?.lat) && (
                <TypedDistance draft={draft} value={typedM} onChange={setTypedM} />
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
