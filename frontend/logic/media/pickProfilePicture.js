import { getServices } from "../../state/services.js";
import inlinePicture from "./inlinePicture.js";

const PICTURE = { side: 320, longest: 40_000 };

/** Resolves with a profile's `picture`, or with null if the athlete backs out. */
export default async function pickProfilePicture() {
    const { library, mediaFiles } = getServices();
    const [picked] = await library.pickSquare();
    return picked ? inlinePicture(picked.uri, PICTURE).finally(() => mediaFiles.remove(picked.uri)) : null;
}
