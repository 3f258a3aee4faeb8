import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useState } from "react";
import { SPORTS } from "../../../shared/sports.js";
import { formatDurationWords } from "../../../shared/units/format.js";
import { importWithDate } from "../../logic/files/importControls.js";
import ActionPill from "../common/ActionPill.js";
import AppText from "../common/AppText.js";
import Band from "../common/Band.js";
import ListRow from "../common/ListRow.js";
import Sheet from "../common/Sheet.js";
import StartTimeForm from "./StartTimeForm.js";

export default function UndatedFiles({ undated, disabled }) {
    const [asked, setAsked] = useState({ file: null, open: false });
    const close = () => setAsked({ ...asked, open: false });
    return (
        <>
            {undated.length > 0 && (
                <Band title="Needs a date" subtitle="The device's clock was not set." flush>
                    {undated.map((file) => (
                        <ListRow
                            key={file.uri}
                            icon={CalendarClock}
                            title={file.name}
                            subtitle={`${SPORTS[file.sport].noun} · ${formatDurationWords(file.elapsedSec)}`}
                        >
                            <ActionPill
                                label="Set date"
                                disabled={disabled}
                                onPress={() => setAsked({ file, open: true })}
                            />
                        </ListRow>
                    ))}
                </Band>
            )}
            <Sheet open={asked.open} onClose={close} title="When did it start?">
                <AppText color="secondary">{asked.file?.name}</AppText>
                <StartTimeForm onSave={(startAt) => importWithDate(asked.file, startAt).then(close)} />
            </Sheet>
        </>
    );
}
