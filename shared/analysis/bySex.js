/** Picks a formula's result for men or for women, or the mean of the two for anyone else. */
export default function bySex(sex, results) {
    return results[sex] ?? (results.male + results.female) / 2;
}
