import { withCadenceInSteps } from "../drafts/cadence.js";
import sportFromWords from "../sportFromWords.js";

/** A draft with the title, notes and sport that its archive lists for it. */
export default function withListing(draft, { title, type, notes }) {
    const { sport, indoor, assisted } = sportFromWords(type);
    const titled = { ...draft, title: title || draft.title, choices: { notes, ...draft.choices } };
    if (sport === "other" || draft.segments.length > 0) return titled;
    if (sport === draft.sport)
        return { ...titled, indoor: indoor || draft.indoor, assisted: assisted || draft.assisted };
    return withCadenceInSteps({ ...titled, sport, indoor: indoor || draft.indoor, assisted, details: null });
}
