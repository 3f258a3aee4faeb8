import { logger } from "firebase-functions";
import { HttpsError } from "firebase-functions/v2/https";
import { athletePath } from "../../../shared/account/paths.js";
import { COACH_UNAVAILABLE, questionSchema } from "../../../shared/insights/chat.js";
import liveCards from "../../../shared/insights/liveCards.js";
import { COACH_MODES } from "../../../shared/insights/modes.js";
import { exchangePath, insightPath } from "../../../shared/insights/paths.js";
import { latestExchanges, latestInsights } from "../../../shared/queries/insights.js";
import { latestBurns } from "../../../shared/queries/nutrition.js";
import { localDay } from "../../../shared/time/days.js";
import readBodyFigures from "../activities/readBodyFigures.js";
import accountExists from "../common/accountExists.js";
import readDocument from "../common/readDocument.js";
import readRows from "../common/readRows.js";
import checkedReply from "./checkedReply.js";
import { chatMessages } from "./prompts.js";
import { countQuestion, giveQuestionBack } from "./questionCount.js";
import readHistory from "./readHistory.js";
import readMode from "./readMode.js";
import summariseAthlete from "./summariseAthlete.js";

const REMEMBERED_EXCHANGES = 5;
const LATEST_ACTIVITIES = 6;

function withLoad(db, activity, { entries }) {
    const entry = entries.find(({ activityId }) => activityId === activity.id);
    if (entry) return { ...activity, load: entry.load };
    return activity.duplicateOf ? activity : readBodyFigures(db, activity);
}

async function readConversation({ db, clock }, athlete, today, insightId) {
    const { id: uid } = athlete;
    const [history, latest, cards, exchanges, askedAbout] = await Promise.all([
        readHistory(db, athlete, today),
        readRows(db, { ...latestBurns({ uid }), limit: LATEST_ACTIVITIES }),
        readRows(db, latestInsights({ uid })),
        readRows(db, latestExchanges({ uid, limit: REMEMBERED_EXCHANGES })),
        insightId ? readDocument(db, insightPath(uid, insightId)) : null,
    ]);
    const activities = await Promise.all(latest.map((activity) => withLoad(db, activity, history)));
    const cardsOnShow = liveCards(cards, clock.now());
    const summary = summariseAthlete(history, { activities, cardsOnShow, askedAbout });
    return { summary, earlier: exchanges.reverse() };
}

/** A retry may overtake its first try. Whichever is stored first is the answer. */
function keepExchange(db, uid, { id, ...exchange }) {
    return db.runTransaction(async (transaction) => {
        const stored = await readDocument(db, exchangePath(uid, id), transaction);
        if (!stored && (await accountExists(db, uid, transaction))) {
            transaction.create(db.doc(exchangePath(uid, id)), exchange);
        }
        return stored ?? { ...exchange, id };
    });
}

/** Answers a question, and keeps both under the id that the phone made, so that a retry is answered only once. */
async function run(context, { uid, input: { id, text, insightId } }) {
    const { db, clock, gateways } = context;
    const [athlete, mode, answered] = await Promise.all([
        readDocument(db, athletePath(uid)),
        readMode(db, uid),
        readDocument(db, exchangePath(uid, id)),
    ]);
    if (answered) return answered;
    if (mode !== COACH_MODES.ai) throw new HttpsError("failed-precondition", "Agree to use the AI service first.");
    if (!gateways.ai) throw new HttpsError("unavailable", COACH_UNAVAILABLE);

    const today = localDay(clock.now(), athlete.timeZone);
    await countQuestion(db, uid, today);
    try {
        const conversation = { ...(await readConversation(context, athlete, today, insightId)), question: text };
        const reply = await gateways.ai.complete(chatMessages(conversation, athlete));
        const answer = checkedReply(reply, conversation);
        const about = conversation.summary.cardAskedAbout?.title ?? null;
        return await keepExchange(db, uid, { id, question: text, about, answer, createdAt: clock.now() });
    } catch (error) {
        logger.warn("The coach could not answer", { uid, reason: error.message });
        await giveQuestionBack(db, uid, today);
        throw new HttpsError("unavailable", COACH_UNAVAILABLE);
    }
}

export default { input: questionSchema, run };
