import Activity from "lucide-react-native/icons/activity";
import Archive from "lucide-react-native/icons/archive";
import Braces from "lucide-react-native/icons/braces";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Images from "lucide-react-native/icons/images";
import Lock from "lucide-react-native/icons/lock";
import Share from "lucide-react-native/icons/share";
import { useStore } from "zustand";
import { outbox } from "../../../backend/outbox/outbox.js";
import { countOf } from "../../../shared/text/plurals.js";
import { formatQuantity } from "../../../shared/units/format.js";
import ProgressBar from "../../components/charts/ProgressBar.js";
import Band from "../../components/common/Band.js";
import Banner from "../../components/common/Banner.js";
import Button from "../../components/common/Button.js";
import EmptyState from "../../components/common/EmptyState.js";
import ListRow from "../../components/common/ListRow.js";
import Screen from "../../components/common/Screen.js";
import useExport from "../../hooks/files/useExport.js";
import useOnline from "../../hooks/session/useOnline.js";
import useAction from "../../hooks/useAction.js";

const CONTENTS = [
    {
        icon: Activity,
        title: "Every activity as a FIT file",
        subtitle: "Other apps read them, and importing the archive into Tercet restores them.",
    },
    {
        icon: Braces,
        title: "Your other records as JSON",
        subtitle: "Profile, health, food, gear, races, routes, comments and more.",
    },
    { icon: Images, title: "Your photos and videos", subtitle: "As many as fit in an archive of 4 GB." },
    {
        icon: Lock,
        color: "warning",
        title: "Keep it safe",
        subtitle: "It has your private activities and whole tracks, inside privacy zones too.",
    },
];

const formatSize = (bytes) => (bytes < 1e6 ? formatQuantity(bytes / 1e3, "kB") : formatQuantity(bytes / 1e6, "MB", 1));

function headlineOf({ archive, isRunning }) {
    if (archive) {
        const message = `${countOf(archive.activityCount, "activity", "activities")} · ${formatSize(archive.size)}`;
        return { icon: CircleCheck, color: "success", title: "Your archive is ready", message };
    }
    if (isRunning) return { icon: Archive, title: "Building your archive…", message: "Keep this screen open." };
    return { icon: Archive, title: "Take everything with you", message: "One zip file, made on this phone." };
}

function ExportButton({ archive, isRunning, start, stop }) {
    const online = useOnline();
    const share = useAction(() => archive.share());
    if (archive) return <Button label="Save or share" icon={Share} busy={share.busy} onPress={share.run} />;
    if (isRunning) return <Button variant="secondary" label="Cancel" onPress={stop} />;
    return <Button label={online ? "Create archive" : "Connect to export"} disabled={!online} onPress={start} />;
}

export default function ExportDataScreen() {
    const state = useExport();
    const { archive, isRunning, share, fault } = state;
    const unsent = useStore(outbox, ({ entries }) => entries.length);
    return (
        <Screen title="Export your data" footer={<ExportButton {...state} />}>
            <Band>
                <EmptyState compact {...headlineOf(state)} />
                {isRunning && <ProgressBar share={share} label="Exported" value={`${Math.floor(share * 100)} %`} />}
                {fault !== null && <Banner tone="danger" title="The export stopped" message={fault} />}
                {unsent > 0 && !archive && (
                    <Banner
                        tone="warning"
                        message={`${countOf(unsent, "change")} not yet sent will be missing from it.`}
                    />
                )}
                {archive?.leftOut.length > 0 && (
                    <Banner tone="warning" title="The archive lacks" message={archive.leftOut.join(", ")} />
                )}
            </Band>
            <Band title="What is in it" flush>
                {CONTENTS.map((row) => (
                    <ListRow key={row.title} {...row} />
                ))}
            </Band>
        </Screen>
    );
}
