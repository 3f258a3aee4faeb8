import readRows from "../../functions/src/common/readRows.js";
import { profilePath } from "../../shared/account/paths.js";
import { logOfSport } from "../../shared/queries/activities.js";
import addMedia, { asDataUri } from "./addMedia.js";
import { asJpeg, drawLandscape } from "./pictures/landscape.js";
import panningVideo from "./pictures/panningVideo.js";

const photo = (light, seed) => ({ file: asJpeg(drawLandscape({ width: 880, height: 880, light, seed })) });

function leftHalf({ width, height, data }) {
    const rows = Array.from({ length: height }, (_, row) => Buffer.from(data.buffer, row * width * 4, width * 2));
    return { width: width / 2, height, data: Buffer.concat(rows) };
}

async function video(light, seed) {
    const view = drawLandscape({ width: 1088, height: 416, light, seed });
    return { file: await panningVideo(view), poster: asJpeg(leftHalf(view)), durationSec: 9 };
}

export default async function seedMedia(context, { athlete, friends: [, cyclist] }) {
    async function attachToLatest({ id: uid }, sport, attachments) {
        const [{ id }] = await readRows(context.db, { ...logOfSport({ uid, sport }), limit: 1 });
        for (const attachment of attachments) await addMedia(context, id, attachment);
    }

    await attachToLatest(athlete, "running", [photo("dawn", 3)]);
    await attachToLatest(cyclist, "cycling", [await video("dusk", 8), photo("day", 5)]);
    const picture = asDataUri(asJpeg(drawLandscape({ width: 192, height: 192, light: "dusk", seed: 2 })));
    await context.db.doc(profilePath(cyclist.id)).update({ picture });
}
