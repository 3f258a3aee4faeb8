import { athletesWithHandles } from "../../../../shared/queries/social.js";
import { isBlockedWith } from "../../../../shared/social/circle.js";
import { mentionedHandles, MOST_MENTIONS } from "../../../../shared/social/mentions.js";
import accountExists from "../../common/accountExists.js";
import readDocument from "../../common/readDocument.js";
import readRows from "../../common/readRows.js";
import { readCircle } from "../ties/circles.js";

/** Notes on the comment which of its @handles are athletes whom the author may mention, and returns their ids. */
export default async function resolveMentions(db, path, { authorId, text }) {
    const handles = mentionedHandles(text).slice(0, MOST_MENTIONS);
    if (handles.length === 0) return [];
    const [named, circle] = await Promise.all([
        readRows(db, athletesWithHandles({ handles })),
        readCircle(db, authorId),
    ]);

    return db.runTransaction(async (transaction) => {
        if (!(await readDocument(db, path, transaction))) return [];
        const exists = await Promise.all(named.map(({ id }) => accountExists(db, id, transaction)));
        const athletes = named.filter(({ id }, index) => exists[index] && !isBlockedWith(circle, id));
        const mentions = athletes.map(({ id }) => id);
        transaction.update(db.doc(path), { mentions, mentionHandles: athletes.map(({ handle }) => handle) });
        return mentions;
    });
}
