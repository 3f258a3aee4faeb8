export default {
    plannedTotals: {
        title: "Planned time and distance",
        text: "The sum of all steps and repeats. A ≈ means that part is estimated, from the target pace or from a usual speed for the sport. A + means that steps ended by the lap button come on top. In the chart, wider is longer and taller is harder.",
    },
    stepTarget: {
        title: "Target",
        text: "How hard a step should be. A heart-rate zone or a share of FTP fits every athlete: each gets their own beats or watts. A step is on target when its average is within 2 % of the range.",
    },
    shareDone: {
        title: "Completed",
        text: "How much of the planned time or distance the activity covered. From 80 % a workout counts as done, and below that as partly done.",
    },
    weekCompletion: {
        title: "This week",
        text: "How many of the workouts that you planned from Monday to Sunday have been done. A workout done as a private activity does not count here.",
    },
    needsAttention: {
        title: "Needs attention",
        text: "Athletes come first when their readiness is low, their load is far above what they are used to, they missed a workout in the last 7 days, they have shared nothing for 5 days, or a workout did not reach their watch.",
    },
    stepLeft: {
        title: "Left of this step",
        text: "The next step begins by itself at zero. A pause stops the countdown, but standing still in a recovery does not. Where Tercet cannot tell the end, such as a distance indoors, this counts up and you press Next.",
    },
};
