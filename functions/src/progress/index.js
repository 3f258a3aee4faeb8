import countActivity from "./countActivity.js";

export default { onActivity: countActivity };
