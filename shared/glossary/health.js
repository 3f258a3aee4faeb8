export default {
    readiness: {
        title: "Readiness",
        text: "How ready your body is for training that morning, from 0 to 100. An ordinary morning scores 70. HRV and resting heart rate against your own last four weeks, the night's sleep and the load of the three days before each add or take points. It is a guide: if you feel unwell, trust that over the number.",
    },
    sleepMin: {
        title: "Sleep",
        text: "Time asleep, without the time you lay awake. A night belongs to the day on which it ends. Your normal range covers about two in three of your nights in the four weeks before.",
    },
    hrvMs: {
        title: "HRV",
        text: "Heart-rate variability is how much the time between heartbeats varies at rest. Below your own normal range often means fatigue, stress or an illness on its way. The week's average says more than one night, so it is held to a narrower range. Most devices measure rMSSD and Apple measures SDNN; Tercet never compares one with the other.",
    },
    restingHr: {
        title: "Resting heart rate",
        text: "Your heart rate at complete rest, best taken overnight or on waking. It falls slowly as you get fitter. Several beats above your normal range often means that you have not recovered.",
    },
    bodyEnergy: {
        title: "Body energy",
        text: "How much you have in reserve, from 0 to 100. It is your watch's figure where there is one. Otherwise it is marked Estimated: sleep charges it, and the day's stress and training load drain it.",
    },
    stress: {
        title: "Stress",
        text: "The day's average strain on your body outside training, from 0 to 100, as a watch reads it from your heartbeat. Up to 25 is restful, and above 50 leaves little room to recover.",
    },
    weightKg: {
        title: "Weight",
        text: "Water and food move your weight from day to day, so follow the smoothed line. Your newest weighing becomes the weight in your profile, which calories are worked out from.",
    },
    bodyFatPct: {
        title: "Body fat",
        text: "The share of your weight that is fat. Home scales can be several points off, so use one scale at one time of day and follow the trend.",
    },
    healthTrend: {
        title: "Trends",
        text: "Dots are your readings, and the line smooths them over about a week. A day without a reading has no dot, and the line breaks after a week without any. The change beside the figure is that of the line over the period.",
    },
};
