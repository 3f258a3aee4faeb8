import { useState } from "react";

import Button from "../../common/Button.js";
import DataTable from "../../common/DataTable.js";

const FOLDED_ROWS = 12;
// A button that hides only a row or two is not worth its own room.
const LONGEST_UNFOLDED = 16;

/** A DataTable that shows only its first rows until asked. */
export default function FoldedTable({ rows, ...tableProps }) {
    const [isOpen, setOpen] = useState(false);
    const folds = rows.length > LONGEST_UNFOLDED;
    const label = isOpen ? "Show fewer" : `Show all ${rows.length} ${tableProps.label.toLowerCase()}`;
    return (
        <>
            <DataTable rows={folds && !isOpen ? rows.slice(0, FOLDED_ROWS) : rows} {...tableProps} />
            {folds && <Button variant="plain" label={label} onPress={() => setOpen(!isOpen)} />}
        </>
    );
}
