export default {
    trainingLoad: {
        title: "Training load",
        text: "Every session gets a load from its length and your heart rate. Without heart rate it is estimated on the same scale from power, perceived effort or the sport. The chart compares your last week with your last six.",
    },
    acuteLoad: {
        title: "Acute load",
        text: "Your average daily load over the last 7 days, rest days included. It stands for how tired you are.",
    },
    chronicLoad: {
        title: "Chronic load",
        text: "Your average daily load over the last 42 days, rest days included. It stands for the training that you are used to, and rises as you get fitter.",
    },
    loadBalance: {
        title: "Load balance",
        text: "Acute load divided by chronic load. Under 0.8 you are resting, around 1 you hold your fitness, up to 1.3 you build it, and above that you do much more than you are used to.",
    },
    vo2max: {
        title: "Estimated VO₂ max",
        text: "The most oxygen that you can use, in millilitres per kilogram and minute. It is estimated from pace and heart rate in runs, or from an all-out five minutes of cycling power. The line is the mean of your best three estimates in four weeks. Trust its direction more than its level.",
    },
    powerCurve: {
        title: "Best power curve",
        text: "The highest average power that you have held for each length of time. The left end shows your sprint, and the right end your endurance.",
    },
    records: {
        title: "Personal records",
        text: "Your best efforts, found anywhere inside an activity or a triathlon leg. The activity that holds a record wears a medal. To leave one out, such as a run with a GPS error, exclude it from records on its own page.",
    },
    predictions: {
        title: "Predicted race times",
        text: "Riegel's formula, applied to your best running effort of 3 km or more in the last 90 days. It assumes that you have trained for the distance, so a marathon predicted from a 5 km is often too quick.",
    },
    weeklyVolume: {
        title: "Weekly volume",
        text: "Moving time or distance from Monday to Sunday. Each leg of a triathlon counts under its own sport.",
    },
    weeklyGoals: {
        title: "Weekly goals",
        text: "A time or distance for one sport, from Monday to Sunday. Private activities and triathlon legs count too.",
    },
    targetPace: {
        title: "Target pace",
        text: "The even pace or speed that reaches your target time. For a triathlon the time is shared out over the legs in typical proportions, with a few minutes left for the transitions.",
    },
    raceResult: {
        title: "Race result",
        text: "The elapsed time of the activity on race day, in the race's sport, that is nearest to its distance. One that is more than a fifth off, such as a warm-up, counts only if you choose it.",
    },
    gearDistance: {
        title: "Gear distance",
        text: "The starting distance plus every activity or triathlon leg done with the item. It follows when you edit or delete an activity.",
    },
};
