import { z } from "zod/v3";

export default function requiredText(longest, missingMessage) {
    return z.string().trim().min(1, missingMessage).max(longest, `Use at most ${longest} characters.`);
}
