import accountData from "./accountData.js";
import callables from "./callables.js";
import scoreActivity from "./groups/scoreActivity.js";
import triggers from "./triggers.js";

export default { callables, triggers, onActivity: scoreActivity, accountData };
