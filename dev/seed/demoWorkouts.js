const target = (targetType, targetLow = null, targetHigh = targetLow) => ({ targetType, targetLow, targetHigh });
const zone = (low, high) => target("heartRateZone", low, high);
const timed = (kind, minutes, aim = target("none")) => ({ kind, durationSec: 60 * minutes, distanceM: null, ...aim });
const measured = (kind, distanceM, aim = target("none")) => ({ kind, durationSec: null, distanceM, ...aim });
const repeat = (times, ...steps) => ({ kind: "repeat", times, steps });

export const steady = (name, sport, minutes) => ({
    name,
    sport,
    notes: "",
    steps: [timed("interval", minutes, zone(2))],
});

export const trackRepeats = ({ times = 6, paceSec = 235 } = {}) => ({
    name: "Track 800s",
    sport: "running",
    notes: "Even splits. The last one should look like the first.",
    steps: [
        measured("warmup", 2000, zone(1, 2)),
        repeat(times, measured("interval", 800, target("pace", paceSec - 5, paceSec + 5)), measured("recovery", 300)),
        measured("cooldown", 1500),
    ],
});

export const raceWarmUp = () => ({
    name: "Race warm-up",
    sport: "running",
    notes: "Finish ten minutes before the start. The strides are quick, not hard.",
    steps: [
        timed("warmup", 10, zone(1, 2)),
        repeat(4, timed("interval", 0.5, target("pace", 225, 240)), timed("recovery", 1)),
        timed("cooldown", 4),
    ],
});

export const tempoRun = ({ distanceM = 6000, paceSec = 265 } = {}) => ({
    name: "Tempo run",
    sport: "running",
    notes: "Comfortably hard: a few words at a time.",
    steps: [
        measured("warmup", 2000),
        measured("interval", distanceM, target("pace", paceSec - 5, paceSec + 5)),
        measured("cooldown", 1500),
    ],
});

export const thresholdRide = ({ times = 3, minutes = 10 } = {}) => ({
    name: "Threshold repeats",
    sport: "cycling",
    notes: "Stay seated, around 90 rpm.",
    steps: [
        timed("warmup", 10, target("powerPctFtp", 50, 65)),
        repeat(times, timed("interval", minutes, target("powerPctFtp", 95, 105)), timed("recovery", 4)),
        timed("cooldown", 10),
    ],
});

export const swimSet = () => ({
    name: "Hundreds on short rest",
    sport: "swimming",
    notes: "",
    steps: [
        measured("warmup", 400),
        repeat(10, measured("interval", 100, target("pace", 1000, 1080)), timed("recovery", 0.25)),
        measured("cooldown", 200),
    ],
});
