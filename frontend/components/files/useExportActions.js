import FileDown from "lucide-react-native/icons/file-down";
import Route from "lucide-react-native/icons/route";
import loadDraft from "../../../backend/activities/loadDraft.js";
import writeFitActivity from "../../../shared/files/fit/writeFitActivity.js";
import { writeActivityGpx } from "../../../shared/files/gpx/writeGpx.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useAction from "../../hooks/useAction.js";
import shareBytes from "../../logic/files/shareBytes.js";

/** ActionSheet actions that export an activity; none unless it is the athlete's own. */
export default function useExportActions(activity) {
    const isOwn = useAthlete().id === activity?.ownerId;
    const { run, busy } = useAction(async (extension) => {
        const draft = await loadDraft(activity);
        const bytes = extension === "fit" ? writeFitActivity(activity, draft) : writeActivityGpx(draft);
        await shareBytes(`${activity.day} ${activity.title}`, extension, bytes);
    });
    if (!isOwn) return [];

    const common = { disabled: busy, subtitle: activity.hasTrack ? "The whole track, inside privacy zones too" : null };
    const fit = { ...common, label: "Export as FIT", icon: FileDown, onPress: () => run("fit") };
    const gpx = { ...common, label: "Export as GPX", icon: Route, onPress: () => run("gpx") };
    return activity.hasTrack ? [fit, gpx] : [fit];
}
