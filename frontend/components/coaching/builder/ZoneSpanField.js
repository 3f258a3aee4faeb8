import { heartZoneColors } from "../../../theme/index.js";
import ChipRow from "../../common/ChipRow.js";
import FieldFrame from "../../forms/FieldFrame.js";

const ZONES = heartZoneColors.map((color, index) => ({ value: index + 1, label: `Z${index + 1}`, color }));

/** One heart-rate zone or a run of them, as the texts `from` and `to`. */
export default function ZoneSpanField({ from, to, onChange }) {
    const chosen = ZONES.map(({ value }) => value).filter((zone) => zone >= Number(from) && zone <= Number(to || from));

    function choose(zones) {
        if (zones.length === 0) return;
        const isRun = Math.max(...zones) - Math.min(...zones) === zones.length - 1;
        const run = isRun ? zones : zones.slice(-1);
        onChange({ from: String(Math.min(...run)), to: String(Math.max(...run)) });
    }

    return (
        <FieldFrame label="Zones" term="heartRateZones">
            <ChipRow wrap multiple label="Zones" options={ZONES} value={chosen} onChange={choose} />
        </FieldFrame>
    );
}
