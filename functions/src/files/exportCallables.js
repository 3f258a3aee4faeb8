import { HttpsError } from "firebase-functions/v2/https";
import { z } from "zod/v3";
import buildQuery from "../common/buildQuery.js";
import readDocument from "../common/readDocument.js";
import readRows from "../common/readRows.js";
import SECTIONS from "./exportSections.js";

const PAGE_READS = 200;

/** The sections that hold anything, and how many activities there are. */
export const planExport = {
    input: z.strictObject({}),
    async run({ db }, { uid }) {
        const countOf = async ({ path, query }) =>
            query
                ? (await buildQuery(db, query({ uid })).count().get()).data().count
                : Number((await db.doc(path(uid)).get()).exists);
        const names = Object.keys(SECTIONS);
        const counts = await Promise.all(Object.values(SECTIONS).map(countOf));
        return {
            sections: names.filter((_, order) => counts[order] > 0),
            activityCount: counts[names.indexOf("activities")],
        };
    },
};

/** A page of one of the caller's own sections, and the `after` that leads to the next page, or null. */
export const exportRecords = {
    input: z.strictObject({
        section: z.enum(Object.keys(SECTIONS)),
        after: z
            .string()
            .max(500)
            .regex(/^[\w-]+(\/[\w-]+)*$/)
            .nullable(),
    }),
    async run({ db }, { uid, input: { section, after } }) {
        const { path, query, complete } = SECTIONS[section];
        if (path) return { rows: [await readDocument(db, path(uid))].filter(Boolean), after: null };

        const spec = { ...query({ uid }), limit: complete ? PAGE_READS / 2 : PAGE_READS, after: after && [after] };
        const depth = after?.split("/").length;
        if (after && (spec.group ? depth % 2 !== 0 : depth !== 1)) {
            throw new HttpsError("invalid-argument", "The export lost its place. Start it again.");
        }
        const rows = await Promise.all((await readRows(db, spec)).map((row) => complete?.(db, row) ?? row));
        const last = rows[spec.limit - 1];
        return { rows, after: last ? (spec.group ? last.path : last.id) : null };
    },
};
