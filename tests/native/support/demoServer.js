// Answers the app's reads from the seeded demo documents, since Firebase's client has no network under Jest.
import { overlayDocument, overlayRows } from "../../../shared/data/overlayWrites.js";

export const demoDatabase = require(`${process.env.TERCET_RUN_FOLDER}/demo.json`);

const stored = Object.entries(demoDatabase.documents).map(([path, set]) => ({ path, set, sent: true }));
const inGroup = (group) =>
    stored
        .filter(({ path }) => path.split("/").at(-2) === group)
        .map(({ path, set }, index) => ({ path: `${group}/${index}`, set: { ...set, path }, sent: true }));

export async function fetchSource(source) {
    if (typeof source === "string") return overlayDocument(source, null, stored);
    return source.group
        ? overlayRows({ ...source, from: source.group }, [], inGroup(source.group))
        : overlayRows(source, [], stored);
}

function answerOnce(answer, listener) {
    let listening = true;
    Promise.resolve(answer).then((value) => listening && listener(value));
    return () => (listening = false);
}

export const watchSource = (source, onData) => answerOnce(fetchSource(source), onData);

export const onAuthStateChanged = (auth, onUser) => answerOnce(auth.currentUser, onUser);
