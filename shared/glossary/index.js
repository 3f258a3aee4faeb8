import account from "./account.js";
import activities from "./activities.js";
import coaching from "./coaching.js";
import files from "./files.js";
import health from "./health.js";
import insights from "./insights.js";
import nutrition from "./nutrition.js";
import privacy from "./privacy.js";
import progress from "./progress.js";
import recording from "./recording.js";
import routes from "./routes.js";
import social from "./social.js";
import watch from "./watch.js";

/** Every "?" in the app: term → { title, text }. */
export default Object.assign(
    {},
    account,
    activities,
    recording,
    files,
    routes,
    privacy,
    progress,
    health,
    nutrition,
    social,
    watch,
    coaching,
    insights,
);
