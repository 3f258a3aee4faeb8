import { useController } from "react-hook-form";

import ChipRow from "../common/ChipRow.js";
import FieldFrame from "./FieldFrame.js";

/** Chips for `options` (`{ value, label, icon? }`). With `multiple`, the form's value is a list. */
export default function ChoiceField({ control, name, options, multiple = false, wrap = true, ...frameProps }) {
    const { field, fieldState } = useController({ control, name });
    return (
        <FieldFrame error={fieldState.error?.message} {...frameProps}>
            <ChipRow
                label={frameProps.label}
                options={options}
                value={field.value}
                onChange={field.onChange}
                multiple={multiple}
                wrap={wrap}
            />
        </FieldFrame>
    );
}
