// A query is plain data: { from | group, where, orderBy, limit, after, until }. The app, the functions, the offline
// overlay and the index builder all read the same description.

/** The place of a row in a query's order, for `after` and `until`. The id breaks ties. */
export const cursorOf = (spec, row) => [...spec.orderBy.map(([field]) => fieldOf(row, field)), row.path ?? row.id];

export const fieldOf = (row, field) =>
    field === "__name__" ? row.id : field.split(".").reduce((value, key) => value?.[key], row);

/** The query's order, with the document's name last when a cursor holds one. */
export function orderOf({ orderBy = [], after, until }) {
    const namesDocument = (after ?? until)?.length > orderBy.length;
    return namesDocument ? [...orderBy, ["__name__", orderBy.at(-1)?.[1] ?? "asc"]] : orderBy;
}

/** A document as a row. Rows of a collection group also say where they live. */
export const rowOf = (snapshot, spec) => ({
    ...snapshot.data(),
    id: snapshot.id,
    ...(spec?.group && { path: snapshot.ref.path }),
});
