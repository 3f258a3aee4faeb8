import ListOrdered from "lucide-react-native/icons/list-ordered";
import { useState } from "react";

import { RACE_PRESET } from "../../../../shared/recording/details.js";
import { countOf } from "../../../../shared/text/plurals.js";
import { confirm } from "../../../state/overlayStore.js";
import Button from "../../common/Button.js";
import LinkRow from "../../common/LinkRow.js";
import CourseSheet from "../details/CourseSheet.js";

const RESET = {
    title: "Reset the course?",
    message: "Your own runs and stations are replaced.",
    confirmLabel: "Reset",
};

export default function CourseRow({ stations, onChange }) {
    const [editing, setEditing] = useState(false);
    const howMany = (kind) => countOf(stations.filter((row) => row.kind === kind).length, kind);
    const reset = async () => (await confirm(RESET)) && onChange(RACE_PRESET);
    return (
        <>
            <LinkRow
                icon={ListOrdered}
                title="Course"
                subtitle={`${howMany("run")} and ${howMany("station")}`}
                onPress={() => setEditing(true)}
            />
            <CourseSheet open={editing} onClose={() => setEditing(false)} stations={stations} onChange={onChange}>
                <Button label="Reset to 8 runs and 8 stations" variant="plain" onPress={reset} />
            </CourseSheet>
        </>
    );
}
