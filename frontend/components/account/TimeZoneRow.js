import Globe from "lucide-react-native/icons/globe";
import { useState } from "react";

import { zoneLabel } from "../../utils/timeZones.js";
import LinkRow from "../common/LinkRow.js";
import Sheet from "../common/Sheet.js";
import TimeZoneList from "./TimeZoneList.js";

export default function TimeZoneRow({ value, onChange }) {
    const [open, setOpen] = useState(false);

    function choose(zone) {
        setOpen(false);
        onChange(zone);
    }

    return (
        <>
            <LinkRow icon={Globe} title="Time zone" subtitle={zoneLabel(value)} onPress={() => setOpen(true)} />
            <Sheet tall flush open={open} onClose={() => setOpen(false)} title="Time zone">
                <TimeZoneList value={value} onChoose={choose} />
            </Sheet>
        </>
    );
}
