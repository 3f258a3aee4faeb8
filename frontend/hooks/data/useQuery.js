import useSources from "./useSources.js";

const NOT_ASKED = { status: "ready", data: [], retry() {} };

/** The live rows of a query from shared/queries; `data` is always an array. Null asks for nothing. */
export default function useQuery(spec, options) {
    return useSources(spec ? [spec] : [], options)[0] ?? NOT_ASKED;
}
