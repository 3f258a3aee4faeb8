import { MINUTE_MS } from "../../shared/time/days.js";

export default function backOffMs(failures) {
    return Math.min(1000 * 2 ** failures, MINUTE_MS);
}
