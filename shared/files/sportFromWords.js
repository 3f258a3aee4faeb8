// The first match wins, so the narrower meaning stands first: an alpine ski is no cross-country ski.
const SPORT_WORDS = [
    ["other", /\b(alpine|backcountry|water) ski|\b(floor|stair) climb|\bmotor|\bwheelchair/],
    ["transition", /\btransition/],
    ["fitnessRacing", /\bfitness rac/],
    ["cycling", /\b(e?bik(e|ing)|(hand)?cycl(e|ing)|ride|mtb|spin)\b/],
    ["running", /\b(run|running|jog|jogging|treadmill)\b/],
    ["swimming", /\bswim/],
    ["xcSkiing", /\b(cross country|nordic|xc|skate|roller) ski/],
    ["walking", /\b(walk|hik(e|ing)|snowshoe|mountaineering|rucking)/],
    ["paddling", /\b(paddl|kayak|canoe|rafting|(row|rowing|sup)\b)/],
    ["strength", /\b(strength|weight ?(training|lifting))/],
    ["climbing", /\b(climbing|(indoor|rock) climb|bouldering)\b/],
];
const INDOOR_WORDS = /\b(indoor|treadmill|virtual|spin|lap swimming|pool|fitness equipment|elliptical)\b/;
const ASSISTED_WORDS = /\be ?(mountain )?bik/;

const spaced = (label) =>
    String(label ?? "")
        .replace(/([a-zE])(?=[A-Z][a-z])/g, "$1 ")
        .replace(/[_-]/g, " ")
        .toLowerCase();

/** The sport that a file means by labels such as "trail_running", "EBikeRide" or "Morning Run", surest first. */
export default function sportFromWords(...labels) {
    const phrases = labels.map(spaced);
    const matches = phrases.map((phrase) => SPORT_WORDS.find(([, words]) => words.test(phrase)));
    const sport = matches.find(Boolean)?.[0] ?? "other";
    return {
        sport,
        indoor: phrases.some((phrase) => INDOOR_WORDS.test(phrase)),
        assisted: sport === "cycling" && phrases.some((phrase) => ASSISTED_WORDS.test(phrase)),
    };
}
