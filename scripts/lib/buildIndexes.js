// The emulator needs no indexes and production does, so they are derived from the queries in shared/queries.
import { readFileSync, readdirSync } from "node:fs";
import { pathToFileURL } from "node:url";
import { fromRoot } from "./paths.js";

const EQUALITY = ["==", "in"];
const CONTAINS = ["array-contains", "array-contains-any"];
const ANY_ARGUMENTS = new Proxy({}, { get: () => "any" });

const ordered = (fieldPath, direction) => ({ fieldPath, order: direction === "desc" ? "DESCENDING" : "ASCENDING" });
const distinct = (list) => [...new Map(list.map((item) => [JSON.stringify(item), item])).values()];
const filesIn = (folder) => readdirSync(fromRoot(folder)).map((name) => fromRoot(folder, name));

/** The index that serves a query: equalities, then its order, then any inequality that it does not order by. */
function indexFor({ from, group, where = [], orderBy = [] }) {
    const fieldsWith = (matches) =>
        [...new Set(where.filter(([, operator]) => matches(operator)).map(([field]) => field))].sort();
    const unordered = (field) => !orderBy.some(([name]) => name === field);
    const fields = [
        ...fieldsWith((operator) => CONTAINS.includes(operator)).map((fieldPath) => ({
            fieldPath,
            arrayConfig: "CONTAINS",
        })),
        ...fieldsWith((operator) => EQUALITY.includes(operator))
            .filter(unordered)
            .map((field) => ordered(field)),
        ...orderBy.map(([field, direction]) => ordered(field, direction)),
        ...fieldsWith((operator) => ![...EQUALITY, ...CONTAINS].includes(operator))
            .filter(unordered)
            .map((field) => ordered(field, orderBy.at(-1)?.[1])),
    ];
    // Every index ends with the document's name, in the direction of its last field.
    const endsAsUsual =
        fields.at(-1)?.fieldPath === "__name__" && fields.at(-1).order === (fields.at(-2)?.order ?? "ASCENDING");
    return {
        collectionGroup: group ?? from.split("/").at(-1),
        queryScope: group ? "COLLECTION_GROUP" : "COLLECTION",
        fields: endsAsUsual ? fields.slice(0, -1) : fields,
    };
}

const AUTOMATIC = [{ order: "ASCENDING" }, { order: "DESCENDING" }, { arrayConfig: "CONTAINS" }].map((kind) => ({
    ...kind,
    queryScope: "COLLECTION",
}));

/** `unindexed` lists `[collection, field]` pairs that are exempt from automatic indexing. */
export function indexesFor(specs, unindexed) {
    const needed = distinct(specs.map(indexFor));
    const isComposite = ({ fields }) => fields.length > 1 || fields[0]?.fieldPath === "__name__";
    const overrides = new Map(
        unindexed.map(([collectionGroup, fieldPath]) => [
            `${collectionGroup}.${fieldPath}`,
            { collectionGroup, fieldPath, indexes: [] },
        ]),
    );
    for (const { collectionGroup, queryScope, fields } of needed.filter(
        (index) => index.fields.length > 0 && !isComposite(index),
    )) {
        const { fieldPath, ...kind } = fields[0];
        const name = `${collectionGroup}.${fieldPath}`;
        const { indexes = AUTOMATIC } = overrides.get(name) ?? {};
        if (indexes.length === 0) throw new Error(`A query needs ${name}, which is exempt from indexing.`);
        // A single field is indexed by itself within a collection, but not across a collection group.
        if (queryScope === "COLLECTION_GROUP")
            overrides.set(name, { collectionGroup, fieldPath, indexes: [...indexes, { ...kind, queryScope }] });
    }
    return { indexes: needed.filter(isComposite), fieldOverrides: [...overrides.values()] };
}

export default async function buildIndexes() {
    const modules = await Promise.all(filesIn("shared/queries").map((file) => import(pathToFileURL(file))));
    const specs = modules
        .flatMap(Object.values)
        .filter((value) => typeof value === "function")
        .map((query) => query(ANY_ARGUMENTS));
    const unindexed = filesIn("firestore/unindexed")
        .flatMap((file) => Object.entries(JSON.parse(readFileSync(file, "utf8"))))
        .flatMap(([collection, fields]) => fields.map((field) => [collection, field]));
    return indexesFor(specs, unindexed);
}
