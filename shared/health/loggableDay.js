import { z } from "zod/v3";

export const FIRST_DAY = "1990-01-01";

const daySchema = z.string().date();

/** Whether readings or food can be logged on a day: a real one, and not in the future. */
export const isLoggableDay = (day, today) => daySchema.safeParse(day).success && day >= FIRST_DAY && day <= today;
