import { useController } from "react-hook-form";

import SwitchRow from "../common/SwitchRow.js";

export default function SwitchField({ control, name, label, hint, ...rowProps }) {
    const { field } = useController({ control, name });
    return (
        <SwitchRow
            title={label}
            subtitle={hint}
            value={field.value}
            onChange={field.onChange}
            inset={false}
            {...rowProps}
        />
    );
}
