const words = (text) => text.split(" ");
const combine = (numbers, endings) => words(numbers).flatMap((number) => endings.map((ending) => number + ending));

/** Each scale lists its grades from the easiest to the hardest. */
export const GRADE_SCALES = {
    v: { label: "V scale", grades: ["VB", ...Array.from({ length: 18 }, (_, number) => `V${number}`)] },
    font: {
        label: "Font",
        grades: [...words("1 2 3 4 4+ 5 5+"), ...combine("6 7 8", words("A A+ B B+ C C+")), "9A"],
    },
    french: {
        label: "French",
        grades: [
            ...words("1 2 3"),
            ...combine("4 5", words("a b c")),
            ...combine("6 7 8 9", words("a a+ b b+ c c+")).slice(0, -1),
        ],
    },
    yds: {
        label: "YDS",
        grades: [...words("5.4 5.5 5.6 5.7 5.8 5.9"), ...combine("5.10 5.11 5.12 5.13 5.14 5.15", words("a b c d"))],
    },
    uiaa: { label: "UIAA", grades: [...words("I II III"), ...combine("IV V VI VII VIII IX X XI XII", ["-", "", "+"])] },
};

/** A grade's place on its own scale, or -1. Ranks on different scales cannot be compared. */
export const gradeRank = ({ scale, grade }) => GRADE_SCALES[scale]?.grades.indexOf(grade) ?? -1;

/** The hardest climb sent on each scale that was used. */
export function hardestSends(climbs) {
    const hardest = new Map();
    for (const climb of climbs) {
        const toBeat = hardest.has(climb.scale) ? gradeRank(hardest.get(climb.scale)) : -1;
        if (climb.sent && gradeRank(climb) > toBeat) hardest.set(climb.scale, climb);
    }
    return [...hardest.values()];
}
