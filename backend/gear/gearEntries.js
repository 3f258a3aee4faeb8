import { deleteLogEntry, editLogEntry, saveLogEntry } from "../outbox/logEntries.js";

const store = (item, fields) =>
    item.id ? editLogEntry("gear", item, fields, item.name) : saveLogEntry("gear", fields, fields.name);

/** Saves an item's fields, and takes the sports for which it is now the default from the rest. Returns its id. */
export async function saveGear(item, fields, allGear) {
    const defaultFor = fields.retired ? [] : fields.defaultFor;
    for (const other of allGear.filter(({ id }) => id !== item.id)) {
        const kept = other.defaultFor.filter((sport) => !defaultFor.includes(sport));
        if (kept.length < other.defaultFor.length) await store(other, { defaultFor: kept });
    }
    return store(item, { ...fields, defaultFor });
}

export const deleteGear = ({ id, name }) => deleteLogEntry("gear", id, name);
