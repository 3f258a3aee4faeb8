// Shows writes that the server does not have yet on top of what it last sent.
import { fieldOf } from "./querySpec.js";

const TESTS = {
    "==": (value, wanted) => value === wanted,
    "!=": (value, wanted) => value != null && value !== wanted,
    "<": (value, wanted) => value !== null && value < wanted,
    "<=": (value, wanted) => value !== null && value <= wanted,
    ">": (value, wanted) => value !== null && value > wanted,
    ">=": (value, wanted) => value !== null && value >= wanted,
    in: (value, wanted) => wanted.includes(value),
    "not-in": (value, wanted) => value != null && !wanted.includes(value),
    "array-contains": (value, wanted) => value?.includes(wanted),
    "array-contains-any": (value, wanted) => wanted.some((item) => value?.includes(item)),
};

const isMap = (value) => value?.constructor === Object;

function mergeMaps(base, changes) {
    const merged = { ...base };
    for (const [key, value] of Object.entries(changes)) {
        // As in Firestore, an empty map replaces what was there.
        const mergesDeeper = isMap(value) && isMap(merged[key]) && Object.keys(value).length > 0;
        merged[key] = mergesDeeper ? mergeMaps(merged[key], value) : value;
    }
    return merged;
}

/** As in Firestore, "map.key" names one key of a map. */
function withField(row, [path, value]) {
    const [name, key] = path.split(".");
    return { ...row, [name]: key ? { ...row[name], [key]: value } : value };
}

const idOf = (path) => path.slice(path.lastIndexOf("/") + 1);

/** Whether a write is to the document at a path, or to the collection of a query. */
export const touches = (source, { path }) => path === source || path.slice(0, path.lastIndexOf("/")) === source.from;

function applyWrite(row, write) {
    if (write.remove || (write.update && !row)) return null;
    const marks = { id: idOf(write.path), pending: !write.sent };
    if (write.merge) return { ...mergeMaps(row, write.merge), ...marks };
    if (write.update) return { ...Object.entries(write.update).reduce(withField, row), ...marks };
    if (!write.counters) return { ...write.set, ...marks };
    const counts = Object.fromEntries(write.counters.map((name) => [name, row?.[name] ?? 0]));
    return { ...row, ...write.set, ...counts, ...marks };
}

export const overlayDocument = (path, row, writes) =>
    writes.filter((write) => write.path === path).reduce(applyWrite, row);

/** Negative when the row comes before the place that `values` mark in the order. */
function compareTo(row, values, orderBy) {
    for (const [index, [field, direction]] of orderBy.slice(0, values.length).entries()) {
        const value = fieldOf(row, field);
        if (value !== values[index]) return value < values[index] === (direction === "desc") ? 1 : -1;
    }
    return 0;
}

export function overlayRows({ from, where = [], orderBy = [], limit, after, until }, rows, writes) {
    const relevant = writes.filter((write) => write.path === `${from}/${idOf(write.path)}`);
    if (relevant.length === 0) return rows;

    const byId = new Map(rows.map((row) => [row.id, row]));
    for (const write of relevant) byId.set(idOf(write.path), applyWrite(byId.get(idOf(write.path)), write));

    const order = [...orderBy, ["__name__", orderBy.at(-1)?.[1]]];
    const placeOf = (row) => order.map(([field]) => fieldOf(row, field));
    const belongs = (row) =>
        row &&
        where.every(([field, operator, wanted]) => TESTS[operator](fieldOf(row, field), wanted)) &&
        !placeOf(row).includes(undefined) &&
        (!after || compareTo(row, after, order) > 0) &&
        (!until || compareTo(row, until, order) <= 0);
    return [...byId.values()]
        .filter(belongs)
        .sort((a, b) => compareTo(a, placeOf(b), order))
        .slice(0, limit);
}
