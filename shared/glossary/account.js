export default {
    hrRest: {
        title: "Resting heart rate",
        text: "Your pulse when you are fully at rest. Count it for a minute before you get up, or take it from your watch. With your maximum, it sets your five heart-rate zones and your training load. Until you enter one, Tercet uses 60 bpm.",
    },
    hrMax: {
        title: "Maximum heart rate",
        text: "The highest pulse you can reach, such as at the end of an all-out 5 km. Until you enter one, Tercet estimates it from your age as 208 − 0.7 × age, which can be 10 beats or more off for any one person.",
    },
    ftp: {
        title: "Functional threshold power",
        text: "FTP is the highest power you can hold on a bike for about an hour. A common test is 95 % of your best 20 minutes. Until you enter one, Tercet uses a recreational rider's figure for your weight. It matters only if you ride with a power meter.",
    },
};
