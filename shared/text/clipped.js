// Files bring text of any length. The cut must not leave half of an emoji.
export const clipped = (text, longest) =>
    text
        .trim()
        .slice(0, longest)
        .replace(/[\ud800-\udbff]$/, "");
