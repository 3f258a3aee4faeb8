const REMOVED = "[removed]";

// Athletes type all sorts into titles, notes and questions.
const IDENTIFYING = [
    // Links, which may hold a place or an account; e-mail addresses and handles.
    /\b(https?:\/\/|www\.|geo:)\S+/gi,
    /[^\s@]+@[^\s@]+\.\p{L}{2,}|(?<![\p{L}\d])@\d*[a-z_]\w{2,}/giu,
    // Coordinates: a decimal pair, one number with a position's precision, or degrees and minutes.
    /(?<![\d:])-?\d{1,3}[.,]\d{3,}°?\s*[NS]?[\s,;/]+[EW]?-?\d{1,3}[.,]\d{3,}°?/g,
    /-?\d{1,3}[.,]\d{4,}(?!\d|\s?(km|mi))/g,
    /\d{1,3}°\s*\d{1,2}([.,]\d+)?\s*['′](\s*\d{1,2}([.,]\d+)?\s*["″])?/g,
];

function namePattern(displayName) {
    const parts = displayName.match(/[\p{L}\p{M}]{2,}/gu) ?? [];
    // Scripts that leave no spaces between words get no boundaries.
    return parts.map((part) => new RegExp(`(?<!\\p{Script=Latin})${part}(?!\\p{Script=Latin})`, "giu"));
}

/** A text without the athlete's name, and without any address, handle, link or coordinates. */
export default function anonymised(text, { displayName }) {
    return [...IDENTIFYING, ...namePattern(displayName)].reduce(
        (rest, pattern) => rest.replace(pattern, REMOVED),
        text,
    );
}
