import useSources from "./useSources.js";

const NOT_ASKED = { status: "ready", data: null, retry() {} };

/** A live document; `data` is null while unknown, and when it does not exist. A null path asks for nothing. */
export default function useDocument(path, options) {
    return useSources(path ? [path] : [], options)[0] ?? NOT_ASKED;
}
