import { FURTHEST_OFFSET_MIN } from "../../time/days.js";

export const FIT_EPOCH_SEC = 631_065_600;
export const SEMICIRCLES_A_DEGREE = 2 ** 31 / 180;

/** Seconds since 1970 of a decoded time; NaN if the message had none. */
export const secondsOf = (date) => date / 1000;

/** The UTC offset in the first message with both times. Devices that don't know it write zero, UTC or nothing. */
export function statedOffsetMin(messages) {
    const offsets = messages.map(
        ({ timestamp, local_timestamp }) => 15 * Math.round(secondsOf(local_timestamp - timestamp) / 900),
    );
    return offsets.find((offset) => offset !== 0 && Math.abs(offset) <= FURTHEST_OFFSET_MIN) ?? null;
}
