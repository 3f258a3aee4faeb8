import { z } from "zod";

export const FIRST_DAY = "1990-01-01";

const daySchema = z.iso.date();

/** Whether readings or food can be logged on a day: a real one, and not in the future. */
export const isLoggableDay = (day, today) => daySchema.safeParse(day).success && day >= FIRST_DAY && day <= today;
