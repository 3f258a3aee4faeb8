import { z } from "zod/v3";
import anonymised from "./anonymised.js";
import { keepsToEvidence, namesCondition } from "./checkWording.js";
import describeCard from "./describeCard.js";
import { cardMessages } from "./prompts.js";

const sentence = (longest) => z.string().trim().min(1).max(longest);
const wordingSchema = z.object({ title: sentence(100), body: sentence(500), next: sentence(500) });

const textOf = (parts) => Object.values(parts).flat().join(". ");

// Many models wrap their JSON in a code fence.
const objectIn = (reply) => JSON.parse(reply.slice(reply.indexOf("{"), reply.lastIndexOf("}") + 1));

/**
 * The AI service's `{ title, body, next }` for a finding, or null where the detector's own wording has to stay. It
 * rejects when the service fails.
 */
export default async function wordCard(ai, finding, athlete) {
    const described = describeCard(finding, athlete.units);
    const evidence = textOf(described);
    // The service would see gaps where the athlete's name was, and leave them in the card.
    if (anonymised(evidence, athlete) !== evidence) return null;

    const wording = wordingSchema.parse(objectIn(await ai.complete(cardMessages(described, athlete))));
    return keepsToEvidence(textOf(wording), evidence) && !namesCondition(textOf(wording)) ? wording : null;
}
