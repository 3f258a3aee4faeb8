import { formatNumber } from "../units/format.js";

export const nounFor = (count, singular, plural = `${singular}s`) => (count === 1 ? singular : plural);

/** "1 member", "1,200 members". */
export const countOf = (count, singular, plural) => `${formatNumber(count)} ${nounFor(count, singular, plural)}`;
