import { tombstonePath } from "../../../shared/account/paths.js";
import { templatesOfImport } from "../../../shared/queries/coaching.js";
import { activitiesOfImport, healthDaysOfImport, routesOfImport } from "../../../shared/queries/files.js";
import accountExists from "../common/accountExists.js";
import buildQuery from "../common/buildQuery.js";
import readRows from "../common/readRows.js";

/** Resolves with how many it deleted. Tombstones keep a late replay from any phone from storing them again. */
function removeSome({ db, clock }, uid, spec) {
    return db.runTransaction(async (transaction) => {
        if (!(await accountExists(db, uid, transaction))) return 0;
        const rows = await readRows(db, spec, transaction);
        for (const { id } of rows) {
            transaction.delete(db.doc(`${spec.from}/${id}`));
            transaction.set(db.doc(tombstonePath(uid, id)), { deletedAt: clock.now() });
        }
        return rows.length;
    });
}

async function removeHealthValues(db, { uid, importId }, { firstHealthDay: fromDay, lastHealthDay: toDay }) {
    const isImported = ([, value]) => value.importId === importId;
    const { docs } = await buildQuery(db, healthDaysOfImport({ uid, fromDay, toDay })).get();
    for (const { ref } of docs.filter((day) => Object.entries(day.get("file") ?? {}).some(isImported))) {
        await db.runTransaction(async (transaction) => {
            const values = Object.entries((await transaction.get(ref)).get("file") ?? {});
            const file = Object.fromEntries(values.filter((value) => !isImported(value)));
            if (values.some(isImported)) transaction.update(ref, { file, isHistory: true });
        });
    }
}

/** Deleting an import's record undoes the import. The server does it, so that it finishes with the phone away. */
export default async function removeImported(context, { params, before, after }) {
    if (after || !before) return;
    for (const query of [activitiesOfImport, routesOfImport, templatesOfImport]) {
        while ((await removeSome(context, params.uid, query(params))) > 0);
    }
    if (before.firstHealthDay) await removeHealthValues(context.db, params, before);
}
