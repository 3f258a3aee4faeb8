// A routine is { kind, title, sport, items: [{ id, text }], position }; without a sport it is for every race.
// The ticks, { [item id]: done }, are kept on each race.
export const ROUTINE_LIMITS = { title: 60, items: 40, itemText: 120 };

export const ROUTINE_KINDS = { pre: "Pre-race", post: "Post-race" };

export const STARTER_ROUTINES = {
    raceMorning: {
        kind: "pre",
        title: "Race morning",
        texts: [
            "Breakfast three hours before the start",
            "Race number and timing chip",
            "Watch charged",
            "Gels and bottles packed",
            "Warm up, with a few strides",
            "At the start 15 minutes early",
        ],
    },
    transition: {
        kind: "pre",
        title: "Triathlon transition",
        sport: "triathlon",
        texts: [
            "Tyres pumped, easy gear selected",
            "Helmet open on the bars",
            "Bike shoes, run shoes and race belt laid out",
            "Bottles on the bike",
            "Walk the way from the swim exit to the rack",
            "Wetsuit, cap and goggles",
        ],
    },
    recovery: {
        kind: "post",
        title: "After the finish",
        texts: [
            "Walk for ten minutes",
            "Drink, and eat carbohydrate and protein",
            "Change into dry clothes",
            "Note what went well and what did not",
            "Get an early night",
        ],
    },
};

/** A routine to start from; a blank one for any name that is not a starter's. */
export function routineFromStarter(starter, newId) {
    const { kind = "pre", title = "", sport = null, texts = [""] } = STARTER_ROUTINES[starter] ?? {};
    return { kind, title, sport, items: texts.map((text) => ({ id: newId(), text })) };
}

export const routinesFor = (race, routines) => routines.filter(({ sport }) => !sport || sport === race.sport);

export const tickedCount = (routine, race) => routine.items.filter(({ id }) => race.ticks[id]).length;

export const nextPosition = (routines) => routines.reduce((next, { position }) => Math.max(next, position + 1), 0);

/** The routines whose position changes when the one at `index` moves by `step` places. */
export function reordered(routines, index, step) {
    const moved = routines.filter((_, other) => other !== index);
    moved.splice(index + step, 0, routines[index]);
    return moved.flatMap((routine, position) => (routine.position === position ? [] : { ...routine, position }));
}
