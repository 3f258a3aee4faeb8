import { saveLogEntry } from "../outbox/logEntries.js";

export default function setCoachMode(settings, mode) {
    return saveLogEntry("settings", { ...settings, id: "aiCoach", mode }, "AI coach settings");
}
