import callFunction from "../data/callFunction.js";

export default function renameHandle(handle) {
    return callFunction("renameHandle", { handle });
}
