import { localDay } from "../../shared/time/days.js";
import { DEMO_LOGINS } from "../logins.js";
import addAthlete from "./addAthlete.js";
import steps from "./steps.js";

/** Creates the demo accounts and their data, dated relative to today. No trigger may be running. */
export default async function seedDemo(context) {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const [athlete, coach, ...friends] = await Promise.all(
        DEMO_LOGINS.map((login) => addAthlete(context, { ...login, timeZone })),
    );
    const demo = { athlete, coach, friends, today: localDay(context.clock.now(), timeZone) };
    for (const step of steps) await step(context, demo);
    return demo;
}
