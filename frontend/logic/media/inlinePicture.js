import { toBase64 } from "@exodus/bytes/base64.js";

import { MediaRefusal } from "../../../shared/media/attachments.js";
import cleanJpeg from "../../../shared/media/cleanJpeg.js";
import { getServices } from "../../state/services.js";

const SCALES = [1, 0.75, 0.5, 0.25];

/** A picture without tags, as a data URI of at most `longest` characters. A busy one is made smaller until it fits. */
export default async function inlinePicture(uri, { side, longest }) {
    for (const scale of SCALES) {
        const bytes = await getServices().compressor.shrinkPhoto(uri, { side: side * scale, quality: 0.7 });
        const picture = `data:image/jpeg;base64,${toBase64(cleanJpeg(bytes))}`;
        if (picture.length <= longest) return picture;
    }
    throw new MediaRefusal("It could not be made small enough.");
}
