import useDocument from "./useDocument.js";

/** A document, or its `row` from a list that is kept on the phone: offline, its own copy may be missing or older. */
export default function useListedDocument(path, row) {
    const result = useDocument(path);
    const isBehind = ["loading", "offline"].includes(result.status) || result.data?.editedAt < row?.editedAt;
    return row && isBehind ? { ...result, status: "ready", data: row } : result;
}
