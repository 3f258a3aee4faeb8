import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { formatNumber } from "../../../shared/units/format.js";
import useOnline from "../../hooks/session/useOnline.js";
import { useImportStore } from "../../state/importStore.js";
import ProgressBar from "../charts/ProgressBar.js";
import AppText from "../common/AppText.js";
import Band from "../common/Band.js";
import Banner from "../common/Banner.js";
import EmptyState from "../common/EmptyState.js";
import StatGrid from "../common/StatGrid.js";
import describeAdded from "./describeAdded.js";

const WAITS = {
    recording: "Waiting while you record. The import goes on when you finish.",
    connection: "Waiting for a connection to send what has been read so far.",
};

function outcomeOf({ added, undated, duplicates }, online) {
    if (describeAdded(added)) {
        const message = `Added ${describeAdded(added)}.${online ? "" : " It is all sent once you are back online."}`;
        return { icon: CircleCheck, color: "success", title: "Import finished", message };
    }
    if (undated.length > 0) return { icon: CircleAlert, title: "One more step", message: "Set the date below." };
    if (duplicates > 0) return { icon: CircleCheck, title: "Nothing new", message: "You have these already." };
    return { icon: CircleAlert, color: "warning", title: "Nothing imported", message: "Try other files." };
}

/** What an import has come across. One that has met nothing yet shows no row of zeros. */
function countersOf({ added, health, isFinished, mediaCount, duplicates, failures }) {
    return [
        { label: "Activities", count: added.activities },
        { label: "Media", count: mediaCount },
        { label: "Routes", count: added.routes },
        { label: "Workouts", count: added.workouts },
        { label: "Health days", count: isFinished ? added.healthDays : Object.keys(health).length },
        { label: "Already here", count: duplicates, term: "alreadyImported" },
        { label: "Failed", count: failures.length, color: "danger" },
    ].flatMap(({ count, ...stat }) => (count > 0 ? { ...stat, value: formatNumber(count) } : []));
}

export default function ImportProgress({ job }) {
    const { isRunning, fileName, waitingFor, fault } = useImportStore();
    const online = useOnline();
    const counters = countersOf(job);
    return (
        <Band>
            {job.isFinished ? (
                <EmptyState compact {...outcomeOf(job, online)} />
            ) : (
                <>
                    <AppText variant="title">{isRunning ? "Importing…" : "Import stopped"}</AppText>
                    <ProgressBar
                        share={job.progress}
                        label={fileName ?? job.name}
                        value={`${Math.floor(job.progress * 100)} %`}
                        color={isRunning ? "primary" : "secondary"}
                    />
                    <AppText variant="caption" color="secondary">
                        {isRunning
                            ? "You can use the rest of Tercet meanwhile."
                            : "Resume where it stopped, or cancel the rest and keep what is in."}
                    </AppText>
                </>
            )}
            {waitingFor in WAITS && <Banner message={WAITS[waitingFor]} />}
            {fault !== null && <Banner tone="danger" message={fault} />}
            {counters.length > 0 && (
                <StatGrid
                    stats={counters}
                    columns={counters.length === 4 ? 2 : Math.min(3, counters.length)}
                    size="medium"
                    align="center"
                />
            )}
        </Band>
    );
}
