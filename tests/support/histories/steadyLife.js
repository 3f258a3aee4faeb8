// A healthy athlete who trains much the same from week to week, with the noise and gaps of real logs.
import seededRandom from "../../../dev/seed/drafts/random.js";
import { addDays, dayRange, weekStart } from "../../../shared/time/days.js";

const WEEKS = 19;

// [sport, minutes, share of the heart-rate reserve]
const SESSIONS = {
    easy: ["running", 45, 0.63],
    long: ["running", 95, 0.66],
    hard: ["running", 50, 0.79],
    ride: ["cycling", 70, 0.62],
    longRide: ["cycling", 150, 0.58],
    swim: ["swimming", 45, 0.62],
    gym: ["strength", 40, 0.42],
};

// Monday to Sunday.
const PROGRAMMES = {
    jogger: ["", "easy", "", "hard", "", "", "long"],
    runner: ["", "hard", "easy", "easy", "", "easy", "long"],
    keenRunner: ["", "hard", "easy gym", "hard", "easy", "easy", "long"],
    triathlete: ["swim", "hard", "ride", "easy", "", "longRide", "long"],
    keenTriathlete: ["", "swim hard", "ride easy", "swim gym", "easy", "longRide", "long swim"],
};

function randomWithBell(seed) {
    const random = seededRandom(seed);
    const bell = (spread) =>
        spread * Math.sqrt(-2 * Math.log(random.between(0, 1))) * Math.cos(random.between(0, 2 * Math.PI));
    return { ...random, bell };
}

export function sessionOf({ random, volume, zeal }, type, day) {
    const [sport, minutes, share] = SESSIONS[type];
    return {
        type,
        day,
        sport,
        minutes: minutes * volume * Math.exp(random.bell(0.14)),
        share: share + zeal + random.bell(0.03),
        // Hills, heat and wind.
        paceLuck: 1 + random.bell(0.025),
        hasHr: random.chance(0.92),
    };
}

function sessionsOf(life, programme, firstDay) {
    const { random } = life;
    const easyWeek = random.chance(0.5) ? random.whole(0, 3) : null;
    return Array.from({ length: WEEKS }, (_, week) => {
        const plan = [...PROGRAMMES[programme]];
        const swapped = random.whole(0, 5);
        if (random.chance(0.4)) plan.splice(swapped, 2, plan[swapped + 1], plan[swapped]);
        const volume = life.volume * (week % 4 === easyWeek ? 0.75 : 1) * Math.exp(random.bell(0.06));
        return plan.flatMap((types, weekday) =>
            types
                .split(" ")
                .filter((type) => type && random.chance(0.92))
                .map((type) => sessionOf({ ...life, volume }, type, addDays(firstDay, 7 * week + weekday))),
        );
    }).flat();
}

/** HRV and resting heart rate share a drift that lasts for days, and move in opposite directions. */
function morningsOf({ between, bell, chance }, days) {
    const usual = { hrvMs: between(35, 105), restingHr: between(42, 62), sleepMin: between(425, 500) };
    const spread = { hrvMs: between(0.07, 0.15), restingHr: between(1.4, 2.6), sleepMin: between(25, 45) };
    const wornShare = between(0.8, 1);
    let drift = 0;
    return days.map((date) => {
        drift = 0.5 * drift + bell(0.87);
        return {
            date,
            isWorn: chance(wornShare),
            hrvMs: usual.hrvMs * Math.exp(spread.hrvMs * (0.7 * drift + bell(0.7))),
            restingHr: usual.restingHr + spread.restingHr * (bell(0.7) - 0.7 * drift),
            sleepMin: usual.sleepMin + bell(spread.sleepMin) - (chance(0.04) ? between(60, 150) : 0),
        };
    });
}

/** `eatenShare` is of the day's burn. Many days are not logged, and some only in part. */
function dietOf({ between, bell, chance, whole }, days, logsFood) {
    const loggedShare = logsFood ? between(0.65, 0.95) : 0;
    const usualShare = between(0.95, 1.15);
    return days.map((day) => ({
        day,
        eatenShare: usualShare + bell(0.1),
        mealsLogged: chance(loggedShare) ? (chance(0.15) ? whole(1, 2) : 4) : 0,
    }));
}

/** `weekdays` (0 is Monday) and `programmes` narrow what is drawn. */
export default function steadyLife(seed, { programmes = Object.keys(PROGRAMMES), weekdays, logsFood } = {}) {
    const random = randomWithBell(seed);
    const monday = weekStart(addDays("2026-01-05", random.whole(0, 700)));
    const today = addDays(monday, weekdays ? random.pick(weekdays) : random.whole(0, 6));
    const days = dayRange(addDays(monday, -7 * (WEEKS - 1)), today);
    const life = {
        random,
        today,
        athlete: {
            sex: random.pick(["male", "female"]),
            birthDate: `${random.whole(1965, 2002)}-06-15`,
            heightCm: random.whole(160, 190),
            weightKg: random.whole(55, 88),
            hrRest: random.whole(44, 60),
            hrMax: random.whole(175, 200),
            estimated: [],
            sports: ["running"],
            units: random.pick(["metric", "imperial"]),
        },
        volume: random.between(0.8, 1.25),
        zeal: random.between(-0.04, 0.03),
        easyRunMps: random.between(2.5, 3.6),
        races: [],
        goals: [],
        routines: [],
        workouts: [],
    };
    return {
        ...life,
        sessions: sessionsOf(life, random.pick(programmes), days[0]).filter(({ day }) => day <= today),
        mornings: morningsOf(random, days),
        diet: dietOf(random, days, logsFood ?? random.chance(0.6)),
    };
}
