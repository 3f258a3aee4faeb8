export default {
    liftedVolume: {
        title: "Volume",
        text: "The weight times the reps of every set, added up. Sets with body weight alone add nothing to it.",
    },
    sets: { title: "Sets and reps", text: "A rep is one lift. A set is the reps that you do between two rests." },
    sends: {
        title: "Sent",
        text: "A climb is sent when you reach the top without falling or resting on the rope, on any attempt.",
    },
    hardestSend: {
        title: "Hardest send",
        text: "The highest grade that you sent. Grades on different scales are not converted, so each scale has its own.",
    },
    poolLengths: {
        title: "Lengths",
        text: "A length is once from one end of the pool to the other. The distance is the lengths times the pool's length.",
    },
    raceSplits: {
        title: "Run and station splits",
        text: "The time from one tap to the next, without pauses. The way between a run and a station counts toward whichever was under way.",
    },
    currentTempo: {
        title: "Current pace or speed",
        text: "Your average over the last 10 seconds, which is steadier than a single GPS reading. It is blank while you stand still or have no signal.",
    },
    currentLap: {
        title: "Lap",
        text: "The time and distance since you last pressed Lap. Tag the lap while it runs, and you can filter your laps by that tag afterwards.",
    },
    stageTime: {
        title: "Split time",
        text: "The time since this part of the race began. After moving on by mistake you have 8 seconds to undo it.",
    },
};
