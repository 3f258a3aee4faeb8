export default {
    todaysAdvice: {
        title: "Today's advice",
        text: "Rest, easy or hard, from your readiness, your recent load and your races. When your own coach has assigned a workout, that workout stands. It is a guide: if you feel unwell, trust that over the advice.",
    },
    loadRange: {
        title: "Load to aim for",
        text: "The training load that suits today, scaled to your typical training day in the last four weeks. For a race or an assigned workout, it is what that is likely to come to.",
    },
    insights: {
        title: "Insights",
        text: "After each new activity or morning, the coach looks for patterns in your own data. It shows at most 3 cards a day, and none between 22:00 and 07:00. A card goes when it is out of date. Dismiss one to see fewer of its kind, or mark it helpful to see more.",
    },
    weeklyLoad: {
        title: "Weekly load",
        text: "The loads of seven days added up. Today counts once you have trained; until then the days end with yesterday.",
    },
    usualWeek: {
        title: "Usual week",
        text: "Your average weekly load in up to five weeks before the days that it is compared with. The change is how far those days lie above or below it.",
    },
    trainingStreak: {
        title: "Days in a row",
        text: "Days of training since your last rest. A day with a load under 30, such as a walk, counts as rest.",
    },
    monotony: {
        title: "Monotony",
        text: "A week's average daily load divided by how much its days differ. A week of hard, easy and free days scores around 1 to 2. The higher it is, the more alike the days were.",
    },
    ownNormal: {
        title: "Your normal",
        text: "Your own average in the four weeks before this one. The shaded band in the chart holds most of your mornings in that time.",
    },
    sleepDebt: {
        title: "Sleep debt",
        text: "What your recent nights fall short of your need, added up. Your need is set each Monday to your usual night of the four weeks before last week, but to at least 7 and at most 9 hours.",
    },
    easyRuns: {
        title: "Easier runs",
        text: "The average heart rate in the easier half of your runs in the last three weeks. For most runners that half belongs in zones 1 and 2. If it seems wrong, check your maximum heart rate in your profile.",
    },
    paceAtHeartRate: {
        title: "Pace at one heart rate",
        text: "Your pace in runs near your most usual heart rate, adjusted to exactly that rate. Now is the last three weeks, and before is six to thirteen weeks ago. Hills and heat move it too.",
    },
    raceCalendar: {
        title: "Your race",
        text: "The date, distance and target come from the race that you entered under Races. The longer a race lasts, the longer the taper before it and the recovery after it.",
    },
    longRun: {
        title: "Long run",
        text: "Your longest run in four weeks. A common guide is to build it to three quarters of the race, or a little less for a marathon. The next step is 15 % longer than your longest.",
    },
    routineItems: {
        title: "Left to tick",
        text: "The items of your pre-race routines that you have not ticked off for this race yet.",
    },
    goalForecast: {
        title: "Heading for",
        text: "What you have done this week, plus what you usually did on the remaining weekdays in the last six weeks.",
    },
    missedWorkouts: {
        title: "Planned and missed",
        text: "Workouts that you or your coach planned for a day that has passed. One is missed when no activity counts as it.",
    },
};
