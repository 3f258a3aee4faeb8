// The ways in which people write a number, each with the mark that it uses for decimals.
const SPELLINGS = [
    { decimalMark: ".", pattern: /^(\d+\.?\d*|\.\d+|[1-9]\d{0,2}([, ']\d{3})+(\.\d*)?)$/ },
    { decimalMark: ",", pattern: /^(\d+,?\d*|,\d+|[1-9]\d{0,2}([. ']\d{3})+(,\d*)?)$/ },
];

/** Lower case, single spaces, and plain quotes and minus where a phone's keyboard puts typographic ones. */
export const tidy = (text) =>
    text
        .replace(/[‘’′´`]/g, "'")
        .replace(/[“”″]|''/g, '"')
        .replace(/[−–]/g, "-")
        .normalize("NFKC")
        .replace(/\s+/g, " ")
        .trim()
        .toLowerCase();

/**
 * Splits tidied text into every number that it could mean, smallest first, and the word after it:
 * "72,5 kg" gives [72.5] and "kg", and "1,200" gives [1.2, 1200].
 */
export function readNumber(text) {
    const [, sign, digits = "", word = ""] = text.match(/^([+-]?) ?([\d.,' ]*[\d.,]) ?([a-z%/]*)\.?$/) ?? [];
    const meanings = SPELLINGS.filter(({ pattern }) => pattern.test(digits)).map(({ decimalMark }) => {
        const [whole, fraction = ""] = digits.split(decimalMark);
        return Number(`${sign}0${whole.replace(/\D/g, "")}.${fraction}`) + 0;
    });
    return { numbers: [...new Set(meanings)].sort((a, b) => Math.abs(a) - Math.abs(b)), word };
}
