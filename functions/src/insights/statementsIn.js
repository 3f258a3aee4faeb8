import readsAsAdvice from "./readsAsAdvice.js";

const SENTENCE_BREAK = /(?<=[.!?]["”)]? )(?<!^ *\d+\. )(?![a-z])|(?<=\n)/m;
const JOINTS =
    "(?<!\\d )and|but|so|because|since|given|as|despite|(?<!more )than|against|compared|after|before|which|that|while|if|unless|until|when|once|with only|with just";
const CLAUSE_BREAK = new RegExp(`(?<=[,;:]) |—| [–-] | (?=(?:${JOINTS})\\b)`, "i");
const LIST_MARK = /^ *(?:[-•*]|\d+[.)]) /;

// Advice can rest on a statement: "build on your 60 km week", "stay under your maximum of 190 bpm".
const OWNER = "(?:your|yesterday's|(?:last|this) \\w+'s)";
const AMOUNT = "\\d\\S*(?: \\S+)?(?: \\d+ min)?";
const WITHIN_ADVICE = [
    `${OWNER}(?: (?:usual|normal|current|recent|average|typical|weekly|latest|best|longest))* ${AMOUNT}`,
    `${OWNER}(?: [\\w-]+){1,4} (?:of |from |\\()${AMOUNT}`,
    `${AMOUNT}(?: [a-z]+)? (?:yesterday|last (?:night|week|month)|so far)(?!')`,
].map((pattern) => new RegExp(pattern, "gi"));

const clausesOf = (sentence) =>
    sentence
        .replace(LIST_MARK, "")
        .replace(/\s+/g, " ")
        .replaceAll("’", "'")
        .replace(/(?<=hours?) and(?= \d+ min)/gi, "")
        .split(CLAUSE_BREAK)
        .map((clause) => clause.trim().replace(/^(?:and|but|so|or) /i, ""));

/** A text's `{ sentence, statements }`. The sentences add up to the text; `statements` are all their parts but advice. */
export default function statementsIn(text) {
    let isListOfAdvice = false;
    return text.split(SENTENCE_BREAK).map((sentence) => {
        let isAdvice = LIST_MARK.test(sentence) && isListOfAdvice;
        const statements = clausesOf(sentence).flatMap((clause) => {
            isAdvice = readsAsAdvice(clause) ?? isAdvice;
            return isAdvice ? WITHIN_ADVICE.flatMap((pattern) => clause.match(pattern) ?? []) : clause;
        });
        if (sentence.trimEnd().endsWith(":")) isListOfAdvice = isAdvice;
        return { sentence, statements };
    });
}
