import accountData from "./accountData.js";
import callables from "./callables.js";
import scoreActivity from "./groups/scoreActivity.js";
import { withdrawNewsOfActivity } from "./reactions/withdrawNews.js";
import triggers from "./triggers.js";

const onActivity = (context, change) =>
    Promise.all([withdrawNewsOfActivity(context, change), scoreActivity(context, change)]);

export default { callables, triggers, onActivity, accountData };
