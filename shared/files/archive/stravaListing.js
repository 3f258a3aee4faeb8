import { withCadenceInSteps } from "../drafts/cadence.js";
import sportFromWords from "../sportFromWords.js";

/** A draft as its archive lists it: in a row `{ title, type, notes }` of its own, or in one of the rows `byStart`. */
export function withListing(draft, listed) {
    const { title, type, notes } = listed.byStart?.get(draft.startAt) ?? listed;
    const { sport, indoor, assisted } = sportFromWords(type);
    const titled = { ...draft, title: title || draft.title, choices: { notes, ...draft.choices } };
    if (sport === "other" || draft.segments.length > 0) return titled;
    if (sport === draft.sport)
        return { ...titled, indoor: indoor || draft.indoor, assisted: assisted || draft.assisted };
    return withCadenceInSteps({ ...titled, sport, indoor: indoor || draft.indoor, assisted, details: null });
}
