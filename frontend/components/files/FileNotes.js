import { useState } from "react";
import Band from "../common/Band.js";
import Button from "../common/Button.js";
import ListRow from "../common/ListRow.js";

const PAGE = 25;

/** Files by name, each with its reason. `rowProps` are the rows' icon and colour. */
export default function FileNotes({ title, notes, ...rowProps }) {
    const [shown, setShown] = useState(PAGE);
    if (notes.length === 0) return null;
    return (
        <Band title={title} flush>
            {notes.slice(0, shown).map(({ name, reason }, order) => (
                <ListRow key={order} title={name} subtitle={reason} {...rowProps} />
            ))}
            {notes.length > shown && (
                <Button variant="plain" label="Show more" onPress={() => setShown(shown + PAGE)} />
            )}
        </Band>
    );
}
