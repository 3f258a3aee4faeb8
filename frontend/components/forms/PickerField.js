import { useController } from "react-hook-form";

import { getServices } from "../../state/services.js";
import boxStyles from "./boxStyles.js";
import FieldFrame from "./FieldFrame.js";

/** What DateField and TimeField share. */
export default function PickerField({ control, name, mode, min, max, opensOn, ...frameProps }) {
    const { DatePicker } = getServices();
    const { field, fieldState } = useController({ control, name });
    return (
        <FieldFrame error={fieldState.error?.message} {...frameProps}>
            <DatePicker
                mode={mode}
                label={frameProps.label}
                value={field.value}
                onChange={field.onChange}
                min={min}
                max={max}
                opensOn={opensOn}
                style={[boxStyles.box, fieldState.invalid && boxStyles.invalid]}
            />
        </FieldFrame>
    );
}
