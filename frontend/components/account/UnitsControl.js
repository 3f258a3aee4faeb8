import SegmentedControl from "../common/SegmentedControl.js";
import FieldFrame from "../forms/FieldFrame.js";

const OPTIONS = [
    { value: "metric", label: "Metric" },
    { value: "imperial", label: "Imperial" },
];
const EXAMPLES = { metric: "Kilometres, metres and kilograms.", imperial: "Miles, feet, yards and pounds." };

export default function UnitsControl({ value, onChange, style }) {
    return (
        <FieldFrame label="Units" hint={EXAMPLES[value]} style={style}>
            <SegmentedControl label="Units" options={OPTIONS} value={value} onChange={onChange} />
        </FieldFrame>
    );
}
