import { z } from "zod/v3";
import requiredText from "../input/requiredText.js";

const LONGEST_QUESTION = 500;
export const COACH_UNAVAILABLE = "Coach unavailable, try again.";

export const questionText = requiredText(LONGEST_QUESTION, "Type a question.");

export const questionSchema = z.strictObject({
    id: z.string().uuid(),
    text: questionText,
    insightId: z.string().uuid().nullish(),
});
