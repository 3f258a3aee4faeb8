// No model: canned sentences, filled from the JSON that the coach sends.
const LABEL = "Stand-in AI:";

const sentences = (...parts) => parts.flat().filter(Boolean).join(" ");

function aboutRaces({ races }) {
    if (races.length === 0) return "You have no race ahead. Add one, and I will plan toward it.";
    return races.map(({ name, when, target, predicted }) =>
        sentences(
            `${name} is ${when}.`,
            predicted && `Your recent running predicts ${predicted}${target ? `, against a target of ${target}` : ""}.`,
        ),
    );
}

function aboutRecovery({ recovery: { readinessToday, normal, days } }) {
    const { sleep, hrv } = days.at(-1) ?? {};
    if (days.length === 0) return "I have no readings from this week. Sync a watch, or add them under Health.";
    return [
        readinessToday ? `Your readiness today is ${readinessToday}.` : "There is no readiness score for today.",
        hrv && normal.hrv && `Your latest HRV is ${hrv}, against a normal ${normal.hrv}.`,
        sleep && `You last slept ${sleep}.`,
    ];
}

function aboutFood({ loggedFood }) {
    if (loggedFood.length === 0) return "You have logged no food this week, so I can't tell.";
    return loggedFood.slice(-2).map(({ date, eaten, burned }) => `On ${date} you ate ${eaten} and burned ${burned}.`);
}

const aboutWeek = ({ load, weeklyGoals }) => [
    load
        ? `Your last 7 days add up to a load of ${load.last7Days}, against ${load.usualWeek} in a usual week.`
        : "I need about three weeks of training to know your usual week.",
    ...weeklyGoals.map(({ sport, done, goal }) => `Of your ${sport} goal of ${goal} you have done ${done}.`),
];

const aboutToday = ({ adviceForToday: { level, loadRange, reason } }) =>
    `My advice for today is “${level}”, with a load of ${loadRange.join(" to ")}. ${reason}`;

const aboutCard = ({ cardAskedAbout: { evidence, next } }) =>
    `The card rests on these figures. ${evidence.join("; ")}. ${next}`;

const TOPICS = [
    [/pain|hurt|\bill\b|sick|injur|dizz/i, () => "That is one for a doctor. Stop anything that makes it worse."],
    [/race|target|marathon|triathlon/i, aboutRaces],
    [/recover|sleep|hrv|tired|ready/i, aboutRecovery],
    [/\beat|food|fuel|calor/i, aboutFood],
    [/week|load|goal/i, aboutWeek],
    [/(?:)/, aboutToday],
];

/** The text that the stand-in gives for a request's messages. `aside` is added to it. */
export default function replyTo(messages, aside) {
    const { finding, summary } = JSON.parse(messages[1].content);
    if (finding)
        return JSON.stringify({
            title: finding.title,
            body: sentences(LABEL, finding.body, aside),
            next: finding.next,
        });
    const [, answer] = TOPICS.find(([words]) => words.test(messages.at(-1).content));
    return sentences(LABEL, (summary.cardAskedAbout ? aboutCard : answer)(summary), aside);
}
