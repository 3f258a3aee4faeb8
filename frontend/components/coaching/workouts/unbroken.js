const SPACE_BEFORE_UNIT = / (?=\/|%|(?:k?m|mi|min|yd|s|h|W|bpm|FTP)\b)/g;

/** Keeps each figure on one line with its unit. */
export default function unbroken(text) {
    return text.replace(SPACE_BEFORE_UNIT, "\u00a0");
}
