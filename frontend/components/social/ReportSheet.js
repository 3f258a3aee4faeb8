import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { reportAthlete } from "../../../backend/social/ties.js";
import { REPORT_REASONS, reportFields } from "../../../shared/social/inputs.js";
import useAction from "../../hooks/useAction.js";
import { notifyDone } from "../../utils/notify.js";
import AppText from "../common/AppText.js";
import Button from "../common/Button.js";
import Sheet from "../common/Sheet.js";
import ChoiceField from "../forms/ChoiceField.js";
import TextField from "../forms/TextField.js";

const REASONS = Object.entries(REPORT_REASONS).map(([value, label]) => ({ value, label }));

function ReportForm({ subject, onTyped, onSent }) {
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(reportFields),
        defaultValues: { reason: null, note: "" },
    });
    const hasNote = Boolean(formState.dirtyFields.note);
    useEffect(() => onTyped(hasNote), [hasNote, onTyped]);

    const send = useAction(async (fields) => {
        await reportAthlete({ ...subject, ...fields });
        notifyDone("Report sent. Thank you.");
        onSent();
    });

    return (
        <>
            <AppText color="secondary">Reports go to the people who run Tercet. The athlete is not told.</AppText>
            <ChoiceField control={control} name="reason" label="Reason" options={REASONS} />
            <TextField control={control} name="note" label="Details (optional)" multiline />
            <Button label="Send report" busy={send.busy} onPress={handleSubmit(send.run)} />
        </>
    );
}

/** Reports an athlete, or with `comment` (`{ activityId, commentId }`) one of their comments. */
export default function ReportSheet({ open, onClose, athleteId, comment = null }) {
    const [hasNote, setHasNote] = useState(false);
    return (
        <Sheet open={open} onClose={onClose} title={comment ? "Report comment" : "Report athlete"} dirty={hasNote}>
            <ReportForm subject={{ athleteId, comment }} onTyped={setHasNote} onSent={onClose} />
        </Sheet>
    );
}
