import { create } from "zustand";
import useAthlete from "../session/useAthlete.js";

const useDrafts = create(() => ({}));

/** `[text, setText]` for an activity's unsent comment, which is still there when its sheet opens again. */
export default function useCommentDraft(activityId) {
    const key = `${useAthlete().id}/${activityId}`;
    return [useDrafts((drafts) => drafts[key] ?? ""), (text) => useDrafts.setState({ [key]: text })];
}
