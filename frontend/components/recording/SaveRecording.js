import { useMemo, useState } from "react";
import { useDebouncedCallback } from "use-debounce";

import { detailsDistanceM } from "../../../shared/recording/details.js";
import { detailsSchema } from "../../../shared/recording/detailsSchema.js";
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

const withDetails = (draft, details) => ({
    ...draft,
    details,
    totals: draft.indoor ? { ...draft.totals, distanceM: detailsDistanceM(details) } : draft.totals,
});

export default function SaveRecording({ recording }) {
    const [recorded] = useState(() => toDraft(recording));
    const [details, setDetails] = useState(recorded.details);
    const draft = useMemo(() => withDetails(recorded, details), [recorded, details]);
    const edited = details !== recorded.details;
    const describeSoon = useDebouncedCallback(logDescription, TYPING_PAUSE_MS);

    async function save(fields, allowLeave) {
        const { data, error } = detailsSchema.safeParse(details);
        if (error) return notifyError(error.issues[0].message);
        await saveRecording({ id: recording.setup.activityId, draft: withDetails(recorded, data), fields }, () => {
            allowLeave();
            openPage("Feed");
            notifyDone("Activity saved");
        });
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
            actions={<ActionPill label="Resume" onPress={resume} />}
            draft={draft}
            saved={recording.description}
            dirty={edited}
            onFieldsChange={describeSoon}
            onSave={save}
            after={<Button label="Discard recording" variant="destructive" onPress={() => discard.run()} />}
        >
            <RecordedSummary draft={draft} />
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
