import { foodEntry } from "../../shared/nutrition/foods.js";
import { connection } from "../connection.js";
import { saveLogEntry } from "../outbox/logEntries.js";

/** Logs a food at a meal, or changes the `edited` entry into it, and resolves with the entry's id. */
export default function saveFood(food, { date, meal, loggedAt = Math.round(connection.clock.now()) }, edited) {
    const entry = { ...foodEntry(food, { date, meal, loggedAt }), id: edited?.id, editedAt: edited?.editedAt };
    return saveLogEntry("foodEntries", entry, food.name);
}
