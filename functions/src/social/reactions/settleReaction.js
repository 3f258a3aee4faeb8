import { activityPath } from "../../../../shared/activities/paths.js";
import { parentPath } from "../../../../shared/social/reactionPaths.js";
import readDocument from "../../common/readDocument.js";
import addToInbox from "../addToInbox.js";
import maySeeActivity from "../maySeeActivity.js";
import removeFromInbox from "../removeFromInbox.js";
import settleTally from "../settleTally.js";
import resolveMentions from "./resolveMentions.js";

const kudosNews = async (_db, { activity }) => [
    { uid: activity.ownerId, kind: "kudos", text: `gave you kudos for ${activity.title}` },
];

async function commentNews(db, { path, reaction, activity }) {
    const { ownerId, title } = activity;
    const mentions = await resolveMentions(db, path, reaction);
    return [...new Set([ownerId, ...mentions])].map((uid) =>
        mentions.includes(uid)
            ? { uid, kind: "mention", text: `mentioned you on ${title}`, quote: reaction.text }
            : { uid, kind: "comment", text: `commented on ${title}`, quote: reaction.text },
    );
}

async function likeNews(db, { path }) {
    const comment = await readDocument(db, parentPath(path));
    return comment ? [{ uid: comment.authorId, kind: "like", text: "liked your comment", quote: comment.text }] : [];
}

const REACTIONS = {
    kudos: { news: kudosNews, show: "kudos" },
    comments: { news: commentNews, show: "comments" },
    likes: { news: likeNews, show: "comments" },
};

/** Makes counts and inboxes agree with the kudos, comment or like at `path`, or with its absence. */
export default async function settleReaction(context, path) {
    const { db } = context;
    const [, activityId] = path.split("/");
    await settleTally(db, path);

    const reaction = await readDocument(db, path);
    if (!reaction) return removeFromInbox(context, path);
    const activity = await readDocument(db, activityPath(activityId));
    if (!activity) return;

    const { news, show } = REACTIONS[db.doc(path).parent.id];
    const common = {
        subject: path,
        actorId: reaction.authorId ?? reaction.userId,
        route: { name: "ActivityDetail", params: { activityId, show } },
        involves: [activity.ownerId],
    };
    async function tell(item) {
        if (await maySeeActivity(db, item.uid, activity)) await addToInbox(context, { ...common, ...item });
    }
    await Promise.all((await news(db, { path, reaction, activity })).map(tell));
}
