import { activityPath } from "../../../shared/activities/paths.js";
import useDocument from "../data/useDocument.js";

// A link can hold anything, and a slash would name another document.
const isId = (text) => /^[\w-]{1,200}$/.test(text ?? "");

export default function useActivity(activityId) {
    return useDocument(isId(activityId) ? activityPath(activityId) : null);
}
