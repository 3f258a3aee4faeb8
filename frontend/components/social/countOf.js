import { formatNumber } from "../../../shared/units/format.js";

/** "1 member", "1,200 members". */
export default function countOf(count, singular, plural = `${singular}s`) {
    return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
