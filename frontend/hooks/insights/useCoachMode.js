import setCoachMode from "../../../backend/insights/setCoachMode.js";
import { modeOf } from "../../../shared/insights/modes.js";
import { coachSettingsPath } from "../../../shared/insights/paths.js";
import { notifyError } from "../../utils/notify.js";
import useDocument from "../data/useDocument.js";
import useAthlete from "../session/useAthlete.js";

/** The coach's `mode` and `setMode`, with the `settings` result that it comes from. */
export default function useCoachMode() {
    const settings = useDocument(coachSettingsPath(useAthlete().id));
    const setMode = (mode) => setCoachMode(settings.data, mode).catch(notifyError);
    return { settings, mode: modeOf(settings.data), setMode };
}
