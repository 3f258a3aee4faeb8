import { deleteLogEntry, saveLogEntry } from "../outbox/logEntries.js";

const store = ({ use, totalDistanceM, wear, ...item }) => saveLogEntry("gear", item, item.name);

/** Saves an item, and takes the sports for which it is now the default from the rest. Returns its id. */
export async function saveGear(item, allGear) {
    const defaultFor = item.retired ? [] : item.defaultFor;
    for (const other of allGear.filter(({ id }) => id !== item.id)) {
        const kept = other.defaultFor.filter((sport) => !defaultFor.includes(sport));
        if (kept.length < other.defaultFor.length) await store({ ...other, defaultFor: kept });
    }
    return store({ ...item, defaultFor });
}

export const deleteGear = ({ id, name }) => deleteLogEntry("gear", id, name);
