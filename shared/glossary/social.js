export default {
    leaderboard: {
        title: "Leaderboard",
        text: "Members ranked by their distance, moving time or number of activities in the club's sport. A week runs from Monday to Sunday, and an activity counts on the day it began, where it took place. Each leg of a triathlon counts under its own sport. Private activities are left out. Members see your totals, not the activities behind them.",
    },
    challengeProgress: {
        title: "Challenge progress",
        text: "What you have done in the challenge's sport between its first and last day, also before you joined. Time is moving time, and each leg of a triathlon counts under its own sport. Private activities are left out. Editing or deleting an activity changes your progress too.",
    },
    activityCount: {
        title: "Activities",
        text: "How many activities there were in the period. On another athlete's profile, only those that you may see are counted.",
    },
};
