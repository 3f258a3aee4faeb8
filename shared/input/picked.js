import { z } from "zod/v3";

/** A day as "YYYY-MM-DD". A picker that has not been used holds null. */
export const pickedDay = (message) => z.string({ message }).date(message);

export const pickedTime = (message) => z.string({ message }).time(message);
