export const MOST_MENTIONS = 10;

// An @ straight after a letter or digit belongs to an e-mail address, not to a mention.
const MENTION = /(^|[^\p{L}\p{N}_@])@(\w+)/gu;
const UNFINISHED_MENTION = /(?:^|[^\p{L}\p{N}_@])@([\p{L}\p{N}_]*)$/u;

/** The text in pieces, `{ text, handle }`, with a null handle for plain text. */
export function splitMentions(text) {
    const pieces = [];
    let position = 0;
    for (const match of text.matchAll(MENTION)) {
        const [whole, lead, handle] = match;
        pieces.push({ text: text.slice(position, match.index) + lead, handle: null });
        pieces.push({ text: `@${handle}`, handle: handle.toLowerCase() });
        position = match.index + whole.length;
    }
    return [...pieces, { text: text.slice(position), handle: null }].filter((piece) => piece.text !== "");
}

export const mentionedHandles = (text) => [...new Set(splitMentions(text).flatMap(({ handle }) => handle ?? []))];

/** What has been typed after an @ up to the caret, or null when the caret is not in a mention. */
export const mentionBeingTyped = (text, caret) => text.slice(0, caret).match(UNFINISHED_MENTION)?.[1] ?? null;

export function completeMention(text, caret, handle) {
    const head = `${text.slice(0, caret - mentionBeingTyped(text, caret).length)}${handle} `;
    return { text: head + text.slice(caret).replace(/^\w* ?/, ""), caret: head.length };
}
