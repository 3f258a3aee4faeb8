import { clipped } from "../text/clipped.js";
import { searchTerms } from "../text/searchTerms.js";

export const LONGEST_TITLE = 100;
export const LONGEST_NOTES = 2000;

/** What the owner chooses about an activity, as it stands until they do. */
export const UNCHOSEN = Object.freeze({
    notes: "",
    effort: null,
    hideMap: false,
    gearId: null,
    legGear: {},
    excludeFromRecords: false,
    planId: null,
    media: [],
    preferredAt: null,
    standsAlone: false,
});

export function titled(text) {
    const title = clipped(text, LONGEST_TITLE);
    return { title, searchTerms: searchTerms(title) };
}

/** Whether others may find it in a list. */
export const isListed = ({ visibility, duplicateOf }) => visibility !== "private" && !duplicateOf;
