import { z } from "zod/v3";
import { mentionedHandles, MOST_MENTIONS } from "./mentions.js";

export const LONGEST_COMMENT = 1000;

export const commentText = z
    .string()
    .trim()
    .min(1, "Write something first.")
    .max(LONGEST_COMMENT, "A comment can have at most 1,000 characters.")
    .refine(
        (text) => mentionedHandles(text).length <= MOST_MENTIONS,
        `A comment can mention at most ${MOST_MENTIONS} athletes.`,
    );

export const REPORT_REASONS = {
    harassment: "Harassment or hate",
    spam: "Spam or a scam",
    unsafe: "Sexual, violent or dangerous content",
    impersonation: "Pretending to be someone else",
    cheating: "False or motor-assisted results",
    other: "Something else",
};

export const reportFields = z.object({
    reason: z.enum(Object.keys(REPORT_REASONS), { message: "Choose a reason." }),
    note: z.string().trim().max(1000, "Use at most 1,000 characters."),
});
