import { figureText } from "../../../shared/insights/figures.js";

/** A finding or a card as the AI service sees it. */
export default function describeCard({ kind, title, body, next, figures }, units) {
    return { kind, title, body, next, evidence: figures.map((shown) => `${shown.label}: ${figureText(shown, units)}`) };
}
