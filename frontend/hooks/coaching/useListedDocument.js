import useDocument from "../data/useDocument.js";

/** A document that shows its `row` from a list until it has answered for itself, which offline it may never do. */
export default function useListedDocument(path, row) {
    const result = useDocument(path);
    return row && ["loading", "offline"].includes(result.status) ? { ...result, status: "ready", data: row } : result;
}
