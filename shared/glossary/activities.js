export default {
    distance: {
        title: "Distance",
        text: "How far you went, as your watch or phone measured it or as you entered it. In a pool it is the pool's length times the lengths swum.",
    },
    movingTime: {
        title: "Moving time",
        text: "The time that the timer ran, without pauses and stops. Pace, speed and load are worked out from it.",
    },
    elapsedTime: {
        title: "Elapsed time",
        text: "The time from start to finish, pauses included. It is the time that counts in a race.",
    },
    pace: {
        title: "Pace",
        text: "The moving time that you need for a set distance: a kilometre or mile on foot, 100 m or yd in the water, 500 m in a boat. Lower is faster.",
    },
    speed: { title: "Speed", text: "Distance divided by moving time." },
    elevationGain: {
        title: "Elevation gain",
        text: "All the climbs added up. Your device's own total is used where it gives one. Otherwise altitude is smoothed first, so that jitter does not count as climbing.",
    },
    elevation: {
        title: "Elevation",
        text: "Your height above sea level along the way. GPS altitude can be some metres off, so trust the shape more than the figures.",
    },
    heartRate: {
        title: "Heart rate",
        text: "Heartbeats a minute, from a strap or a watch. The average is weighted by time, and leaves out pauses and moments without a reading.",
    },
    heartRateZones: {
        title: "Heart-rate zones",
        text: "Five bands of your heart-rate reserve, the range between your resting and maximum rates: zone 1 is 50 to 60 % of it, and zone 5 is 90 to 100 %. An activity keeps the limits that you had when you saved it. Only you see your zones.",
    },
    power: {
        title: "Power",
        text: "How fast you do work, in watts, from a power meter or a watch. Coasting at 0 W is part of the average; a dropped signal is not.",
    },
    weightedPower: {
        title: "Weighted power",
        text: "The steady power that would have tired you as much as this session did. Surges count for more than their time, so it rises above the average when the effort is uneven.",
    },
    bestPower: {
        title: "Power curve",
        text: "The highest average power that you held in this session, for each length of time from a second to hours. Sprints are on the left and endurance on the right.",
    },
    cadence: {
        title: "Cadence",
        text: "Steps, pedal turns or strokes a minute. The average leaves out coasting and standing.",
    },
    gradeAdjustedPace: {
        title: "Grade-adjusted pace",
        text: "The pace that the same effort would have given on flat ground. Use it to compare a hilly run with a flat one.",
    },
    decoupling: {
        title: "Decoupling",
        text: "How much power or speed per heartbeat fell from the first half to the second. Under about 5 % in a steady session points to good endurance. It says little about intervals, hills or hot days.",
    },
    calories: {
        title: "Calories",
        text: "The energy that you used, including what you would have used at rest. It is your device's figure, or else an estimate from cycling power, heart rate or the sport. Only you see it.",
    },
    load: {
        title: "Load",
        text: "How hard a session was on your body, as TRIMP: minutes weighted by heart rate. An easy hour is about 60 and a hard one about 180. Without heart rate it is estimated on the same scale from power, your perceived effort or the sport.",
    },
    effort: {
        title: "Perceived effort",
        text: "How hard the whole session felt, from 1 (very easy) to 10 (all-out). It sets the load when there is no heart rate or power.",
    },
    splits: {
        title: "Splits",
        text: "Your pace or speed over equal stretches, by moving time. The longer the bar, the faster the split.",
    },
    lapZones: {
        title: "Lap zones",
        text: "Warm-up, interval, recovery or cool-down. A zone comes from your tag or your watch, or else from the pattern of pace or power. The laps of a steady session have none.",
    },
    bestEfforts: {
        title: "Best efforts",
        text: "Your fastest stretch over each standard distance, anywhere in the activity. The clock keeps running through pauses, as in a race.",
    },
};
