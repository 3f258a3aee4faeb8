import domains from "./domains.js";

/**
 * Tells every domain that an activity (`onActivity`) or a health day (`onHealthDay`) changed. One that fails does not
 * keep the rest from running; the trigger is then retried as a whole, which every hook can bear.
 */
export default async function runHooks(name, context, change) {
    const errors = [];
    for (const domain of domains) {
        try {
            await domain[name]?.(context, change);
        } catch (error) {
            errors.push(error);
        }
    }
    if (errors.length > 0) throw new AggregateError(errors, errors.map((error) => error.stack).join("\n"));
}
