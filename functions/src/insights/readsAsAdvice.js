// English wordings that mark a clause as advice, or as a statement about the athlete.
const oneOf = (list) => `(?:${list.trim().split(/\s+/).join("|")})\\b`;
const anyOf = (...patterns) => new RegExp(patterns.map((pattern) => `\\b(?:${pattern})`).join("|"), "i");

const REPORT = anyOf(
    oneOf("was were had did ran rode swam slept ate got took went spent fell rose been you've"),
    "proud|congrat|well done|(?:nice|great|good) (?:work|job)",
    "you(?: (?:may |might |must )?have)?(?: \\w+ly| already| just)? (?!need|exceed)\\w+ed\\b",
);

const ESTIMATE = anyOf(
    "predict|capable of|on (?:track|course) for|you(?:'ll|'d| \\w+) (?:\\w+ )?(?:finish (?:in|around|under)|expect)",
    "you (?:can|could)\\b.* in \\d+:\\d",
    `your ${oneOf("readiness hrv resting ftp vo2? max\\w*")}\\S*(?: \\w+){0,2} ${oneOf("would should could might may must")}`,
    "i(?:'d| would) (?:say|guess|estimate|put)",
);

const SUGGESTION = anyOf(
    `^${oneOf("if unless until when once keeping aiming adding")}`,
    "make sure|recommend|suggest(?!s)|advise|i'd|i would|want|how about|worth \\w+ing|best bet|all you need",
    `you(?: \\w+ly)? ${oneOf("should could can may might must need.to")}|(?:should|could|can) (?:be|stay|last|include)\\b`,
    `would (?!be|have|put|mean)|(?:will|should|could|can) ${oneOf("help do make suit work keep")}|helps`,
    `(?:is|are|be|it's|that's) (?:about )?${oneOf("enough plenty fine ideal perfect best wise sensible right to time.to")}`,
);

const RULE_OF_THUMB = anyOf("(?:most|many) (?:adults|athletes|runners|people)|as a rule|rule of thumb");

const LEAD_IN = oneOf(
    "then just now also instead first please maybe don't never always \\w+ly today tonight (?:on.)?\\w+day",
);
const VERB =
    oneOf(`add aim allow alternate avoid back begin bring build call cap carry choose consider cool cut cycle do
    drink drop ease eat end extend finish fit focus follow fuel get give go halve have head hold hydrate include increase jog
    keep leave lengthen let's let lift limit lower make move nap pace pick plan practi[sc]e race raise recover reduce refuel
    repeat replace rest ride run save schedule set settle shoot shorten sip skip sleep slow speed spend spin split start stay stick
    stop stretch swap swim take taper target top train try turn use wait walk warm work`);
// As in "run volume", "sleep averaged" and "let's look".
const NO_OBJECT = oneOf("volume distance times? pace total debt days? load rate of last is are has look \\w+ed");
const COMMAND = anyOf(`^(?:${LEAD_IN} )*${VERB}(?:,| (?!${NO_OBJECT}))`);

const ABOUT_ATHLETE = anyOf(
    oneOf("you your usual normal baseline averag\\w+ streak yesterday lately recent\\w* current\\w* ago"),
    "(?:last|past|this) (?:night|morning|week|month|year)|so far|in a row",
    `^${oneOf("that this those which because since given as despite than against compared up down")}`,
    "^after (?!\\S+ min)|^with (?:only|just)",
    oneOf("readiness hrv resting ftp vo2? load"),
);

// "An easy 40-minute run", "going to bed an hour earlier", "tomorrow: 5 km".
const PROPOSAL = anyOf(
    `an? (?!${oneOf("week day night month total")}|\\w+ of)`,
    `^(?:going|taking|getting|cutting)|^\\w+ for |\\d+ min\\w* ${oneOf("of easy in on at")}`,
    oneOf("next tomorrow tonight"),
);

const FACT = anyOf(oneOf("is isn't it's are aren't has sits stands shows totals"));

const IS_ADVICE = [
    [REPORT, false],
    [ESTIMATE, false],
    [SUGGESTION, true],
    [RULE_OF_THUMB, true],
    [COMMAND, true],
    [ABOUT_ATHLETE, false],
    [PROPOSAL, true],
    [FACT, false],
];

/** By the first wording that fits; undefined for a fragment that fits none. */
export default function readsAsAdvice(clause) {
    return IS_ADVICE.find(([wording]) => wording.test(clause))?.[1];
}
