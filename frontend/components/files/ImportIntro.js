import Archive from "lucide-react-native/icons/archive";
import FileUp from "lucide-react-native/icons/file-up";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Watch from "lucide-react-native/icons/watch";
import { VISIBILITY_OPTIONS } from "../activities/visibilities.js";
import AppText from "../common/AppText.js";
import Band from "../common/Band.js";
import EmptyState from "../common/EmptyState.js";
import ListRow from "../common/ListRow.js";
import SegmentedControl from "../common/SegmentedControl.js";

const SHOWN_HINT = "Their maps show where you start, so set your privacy zones first. Nobody is notified.";
const VISIBILITY_HINTS = {
    private: "They count in your records and training load, and you can share any of them later.",
    followers: SHOWN_HINT,
    public: SHOWN_HINT,
};

const SOURCES = [
    {
        icon: Archive,
        color: "warning",
        title: "Your whole history",
        subtitle: "Request your archive in the account settings of Strava or Garmin, and choose the zip as it comes.",
    },
    {
        icon: Watch,
        title: "Activities, routes and workouts",
        subtitle: "FIT, GPX or TCX from any watch, bike computer or planner. FIT keeps the most.",
    },
    {
        icon: HeartPulse,
        color: "success",
        title: "Sleep, HRV, stress and weight",
        subtitle: "The FIT files of a watch or scale fill in Recovery.",
    },
];

/** What the Import screen shows before files are chosen. `children` stand between the choice and the guide. */
export default function ImportIntro({ visibility, onVisibilityChange, children }) {
    return (
        <>
            <Band>
                <EmptyState
                    compact
                    icon={FileUp}
                    title="Bring your history along"
                    message="What you already have is skipped, and a whole import can be undone."
                />
            </Band>
            <Band title="Who can see imported activities">
                <SegmentedControl
                    label="Visibility"
                    options={VISIBILITY_OPTIONS}
                    value={visibility}
                    onChange={onVisibilityChange}
                />
                <AppText variant="caption" color="secondary">
                    {VISIBILITY_HINTS[visibility]}
                </AppText>
            </Band>
            {children}
            <Band title="What you can import" flush>
                {SOURCES.map((source) => (
                    <ListRow key={source.title} {...source} />
                ))}
            </Band>
        </>
    );
}
