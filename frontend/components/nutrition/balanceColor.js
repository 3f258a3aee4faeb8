const LARGE_DEFICIT_KCAL = -500;

/** A large deficit is marked only once the day is over: until then, dinner may still come. */
export default function balanceColor({ day, balance }, today) {
    return day < today && balance !== null && balance <= LARGE_DEFICIT_KCAL ? "warning" : "accent";
}
