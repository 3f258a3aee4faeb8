// Firestore cannot search text, so a document lists the beginnings of its words and a query asks for one of them.
const LONGEST_TERM = 12;
const MOST_TERMS = 100;

const wordsOf = (text) =>
    text
        .normalize("NFD")
        .replace(/[\u0300-\u036f]/g, "")
        .toLowerCase()
        .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

const beginningsOf = (word) =>
    [...word].slice(0, LONGEST_TERM).map((_, index, letters) => letters.slice(0, index + 1).join(""));

export const searchTerms = (text) => [...new Set(wordsOf(text).flatMap(beginningsOf))].slice(0, MOST_TERMS);

/** The term that narrows a search most, or null when nothing searchable was typed. */
export function queryTerm(typed) {
    const [longest] = wordsOf(typed).sort((a, b) => b.length - a.length);
    return longest ? beginningsOf(longest).at(-1) : null;
}

/** Whether every typed word begins a word of the text. */
export function matchesSearch(text, typed) {
    const words = wordsOf(text);
    return wordsOf(typed).every((part) => words.some((word) => word.startsWith(part)));
}
