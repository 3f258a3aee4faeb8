import { z } from "zod/v3";

export const documentId = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/, "That is not a valid id.");

/** A link can hold anything, and a slash would name another document. */
export const isDocumentId = (text) => documentId.safeParse(text).success;
