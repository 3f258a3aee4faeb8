import FileError from "../FileError.js";
import { baseName } from "../fileNames.js";
import { checkMediaSize } from "../limits.js";
import { unpackEntry } from "./zipEntries.js";

const EXPORTED_NAME = /^(.+)-(\d\d?)\.\w+$/;
const orderOf = (name) => EXPORTED_NAME.exec(name)[2];

/** Tercet's export ties an attachment to its activity by naming it after the FIT file. */
export const exportedMediaPath = (fitName, index, extension) =>
    `media/${fitName.replace(/\.fit$/, `-${index + 1}.${extension}`)}`;

/**
 * An archive's photos and videos, as `{ name, kind, unpack(write) }`: those `named` in a list's row, or those
 * `exportedWith` one of Tercet's FIT files.
 */
export default function archiveMedia(source, entries) {
    const inFolder = entries.filter(({ path }) => /(^|\/)(media|photos)\/[^/]+$/.test(path));
    const byName = new Map(inFolder.map((entry) => [baseName(entry.path), entry]));
    const byFitName = new Map();
    for (const name of [...byName.keys()].filter((each) => EXPORTED_NAME.test(each))) {
        const fitName = name.replace(EXPORTED_NAME, "$1.fit");
        byFitName.set(fitName, [...(byFitName.get(fitName) ?? []), name]);
    }

    const named = (names = []) =>
        names.map((name) => ({
            name,
            kind: /\.(mp4|mov)$/i.test(name) ? "video" : "photo",
            async unpack(write) {
                if (!byName.has(name)) throw new FileError("It is not in the archive.");
                checkMediaSize(byName.get(name).size);
                await unpackEntry(source, byName.get(name), write);
            },
        }));
    return { named, exportedWith: (fitName) => named(byFitName.get(fitName)?.sort((a, b) => orderOf(a) - orderOf(b))) };
}
