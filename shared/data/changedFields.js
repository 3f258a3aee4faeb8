/** Sending only these keeps what was changed elsewhere since a form opened, such as "private" on another phone. */
export default function changedFields(fields, opened) {
    const differs = ([name, value]) => JSON.stringify(value) !== JSON.stringify(opened[name]);
    return Object.fromEntries(Object.entries(fields).filter(differs));
}
