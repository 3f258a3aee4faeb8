import { delMany, get, keys, set, update } from "idb-keyval";
import { refuseWhenDiskFull } from "./deviceState.js";

const pathsBelow = async (folder) => (await keys()).filter((path) => path.startsWith(`${folder}/`));

export default {
    read: async (path) => (await get(path)) ?? null,
    async write(path, text) {
        refuseWhenDiskFull();
        await set(path, text);
    },
    async append(path, text) {
        refuseWhenDiskFull();
        await update(path, (before = "") => before + text);
    },
    remove: async (path) => delMany([path, ...(await pathsBelow(path))]),
    list: async (folder) => [
        ...new Set((await pathsBelow(folder)).map((path) => path.slice(folder.length + 1).split("/")[0])),
    ],
};
