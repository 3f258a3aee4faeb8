import { AUDIENCES } from "../privacy/audiences.js";

/** An import's `fields` with the choices that a draft brings. A file can narrow the audience, but never widen it. */
export default function importedFields(fields, { choices }, athlete) {
    const asked = [fields?.visibility ?? athlete.defaultVisibility, choices?.visibility];
    return { ...fields, ...choices, visibility: AUDIENCES.find((audience) => asked.includes(audience)) };
}
