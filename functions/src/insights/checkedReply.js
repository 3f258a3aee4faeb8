import { diagnoses, holdsFigure } from "./checkWording.js";
import figuresIn from "./figuresIn.js";
import statementsIn from "./statementsIn.js";

const REFERRAL =
    "I can't tell what is causing that: only a doctor can. Until you have seen one, stop anything that hurts or makes you feel worse. For chest pain, fainting or trouble breathing, get urgent help.";
const LEFT_OUT = "Part of this answer was left out, because it gave a figure that is not in your data.";
const NOTHING_LEFT = "I can't answer that from the figures that I have.";
const SENDS_TO_DOCTOR = /doctor|physio|medical|urgent|emergency/i;

// A summary holds so many numbers that most small ones stand somewhere in it. So a figure for one of these measures
// counts only where the data has it for that measure.
const MEASURES = [
    { name: /readiness/i, units: ["percent"] },
    { name: /\bload/i, units: [] },
    { name: /hrv|variability/i, units: ["ms"] },
    { name: /resting (?:h|pulse)/i, units: ["bpm"] },
    { name: /sleep|slept/i, units: ["s"] },
    { name: /\bftp/i, units: ["watts"] },
    { name: /vo[2₂]/i, units: [] },
    { name: /stress (?:is|score|level)|body (?:energy|fat)/i, units: ["percent"] },
];

// Names and scales, which say nothing about anyone.
const NO_FIGURE = /\b(?:zones? ?|[zt])\d\b|(?:out of |of |\/)100\b(?!\s?[a-z%])/gi;
const MONTH_FIRST =
    /\b((?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]*) (\d\d?)(?:st|nd|rd|th)?\b(?![:.]\d)/g;

const statedIn = (text) => figuresIn(text.replace(NO_FIGURE, "").replace(MONTH_FIRST, "$2 $1"));

/** One line for each value, led by its keys in words and by the title of its card. */
function linesOf(data, lead = "") {
    if (data === null || data === undefined) return [];
    if (typeof data !== "object") return [`${lead}${data}`];
    const inWords = (key) => (Array.isArray(data) ? "" : `${key.replace(/[A-Z]|\d+/g, " $&")}: `);
    const title = data.evidence ? `${data.title}: ` : "";
    return Object.entries(data).flatMap(([key, value]) => linesOf(value, lead + title + inWords(key)));
}

function isBorneOut(statement, facts) {
    const named = MEASURES.filter(({ name }) => name.test(statement));
    return statedIn(statement).every((figure) => {
        const measures = named.filter(({ units }) => !figure.unit || units.includes(figure.unit));
        const known = facts
            .filter(({ line }) => measures.length === 0 || measures.some(({ name }) => name.test(line)))
            .flatMap(({ figures }) => figures);
        return holdsFigure(known, figure, { mayRound: true });
    });
}

/**
 * What the athlete gets of a chat reply: no diagnosis, and no sentence that states a figure which stands neither in
 * the summary nor in their own questions. Advice may name any figure.
 */
export default function checkedReply(reply, { summary, earlier, question }) {
    if (diagnoses(reply)) return REFERRAL;
    const lines = linesOf([summary, question, earlier.map((exchange) => exchange.question)]);
    const facts = lines.map((line) => ({ line, figures: statedIn(line) }));
    const sentences = statementsIn(reply);
    const kept = sentences.filter(({ statements }) => statements.every((statement) => isBorneOut(statement, facts)));
    if (kept.length === sentences.length) return reply;

    const rest = kept
        .map(({ sentence }) => sentence)
        .join("")
        .trim();
    if (SENDS_TO_DOCTOR.test(reply) && !SENDS_TO_DOCTOR.test(rest)) return REFERRAL;
    return rest ? `${rest}\n\n${LEFT_OUT}` : NOTHING_LEFT;
}
