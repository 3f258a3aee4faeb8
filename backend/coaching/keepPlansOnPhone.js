import { latestPlans } from "../../shared/queries/coaching.js";
import { connection } from "../connection.js";
import { openSource } from "../data/liveSources.js";

/** Keeps the stored copy of the athlete's plans fresh, so that today's can be started where there is no signal. */
export default function keepPlansOnPhone() {
    return openSource(latestPlans({ uid: connection.uid }));
}
