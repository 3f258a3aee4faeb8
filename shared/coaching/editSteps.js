// A step is found by its path: its index, after those of the repeats around it.

/** The steps with the list at `listPath` (the top one, or a repeat's) changed. A repeat left empty goes. */
function changeList(steps, [index, ...deeper], change) {
    if (index === undefined) return change(steps);
    return steps.flatMap((step, at) => {
        if (at !== index) return step;
        const inner = changeList(step.steps, deeper, change);
        return inner.length > 0 ? { ...step, steps: inner } : [];
    });
}

/** Puts any number of steps in the place of one: none deletes it, and itself twice duplicates it. */
export const replaceStep = (steps, path, ...replacements) =>
    changeList(steps, path.slice(0, -1), (list) =>
        list.flatMap((step, at) => (at === path.at(-1) ? replacements : step)),
    );

export function moveStep(steps, path, places) {
    const [from, to] = [path.at(-1), path.at(-1) + places];
    const swapped = (list) => list.map((step, at) => ({ [from]: list[to], [to]: list[from] })[at] ?? step);
    return changeList(steps, path.slice(0, -1), swapped);
}

/** Adds a step where it belongs: a warm-up after those at the start, and other work before a closing cool-down. */
export const addStep = (steps, listPath, step) =>
    changeList(steps, listPath, (list) => {
        const place = {
            warmup: [...list, {}].findIndex(({ kind }) => kind !== "warmup"),
            cooldown: list.length,
        }[step.kind];
        const index = place ?? list.findLastIndex(({ kind }) => kind !== "cooldown") + 1;
        return [...list.slice(0, index), step, ...list.slice(index)];
    });
