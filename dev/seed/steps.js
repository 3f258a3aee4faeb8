import coaching from "./coaching.js";
import health from "./health.js";
import insights from "./insights.js";
import media from "./media.js";
import nutrition from "./nutrition.js";
import privacy from "./privacy.js";
import progress from "./progress.js";
import routes from "./routes.js";
import social from "./social.js";
import watch from "./watch.js";

export default [privacy, progress, routes, health, nutrition, social, media, watch, coaching, insights];
