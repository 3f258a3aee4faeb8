import account from "./account/index.js";
import activities from "./activities/index.js";
import coaching from "./coaching/index.js";
import files from "./files/index.js";
import health from "./health/index.js";
import insights from "./insights/index.js";
import nutrition from "./nutrition/index.js";
import privacy from "./privacy/index.js";
import progress from "./progress/index.js";
import social from "./social/index.js";
import watch from "./watch/index.js";

// In the order in which they see a changed activity. Duplicates are settled before a track is cut for others, and the
// coach is last, so that it reads fresh totals.
export default [account, activities, files, privacy, progress, health, nutrition, social, watch, coaching, insights];
