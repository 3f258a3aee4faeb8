import { useNavigation } from "@react-navigation/native";
import Activity from "lucide-react-native/icons/activity";
import FileX from "lucide-react-native/icons/file-x";
import LibraryBig from "lucide-react-native/icons/library-big";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useImportStore } from "../../state/importStore.js";
import Band from "../common/Band.js";
import LinkRow from "../common/LinkRow.js";
import describeAdded from "./describeAdded.js";
import FileNotes from "./FileNotes.js";
import ImportProgress from "./ImportProgress.js";
import UndatedFiles from "./UndatedFiles.js";
import useUndoImport from "./useUndoImport.js";

export default function ImportResults({ job }) {
    const navigation = useNavigation();
    const isRunning = useImportStore((state) => state.isRunning);
    const undo = useUndoImport(job);
    return (
        <>
            <ImportProgress job={job} />
            <UndatedFiles undated={job.undated} disabled={isRunning} />
            {!isRunning && describeAdded(job.added) !== "" && (
                <Band flush>
                    {job.lastActivityId && (
                        <LinkRow
                            icon={Activity}
                            title={job.added.activities === 1 ? "Open the activity" : "Open the last one imported"}
                            onPress={() => navigation.navigate("ActivityDetail", { activityId: job.lastActivityId })}
                        />
                    )}
                    {job.added.workouts > 0 && (
                        <LinkRow
                            icon={LibraryBig}
                            title="Open your templates"
                            onPress={() => navigation.navigate("Templates", undefined, { pop: true })}
                        />
                    )}
                    <LinkRow destructive chevron={false} icon={Undo2} title="Undo this import" onPress={undo.run} />
                </Band>
            )}
            <FileNotes title="Not imported" notes={job.failures} icon={FileX} color="danger" />
            <FileNotes title="Read in part" notes={job.partial} icon={TriangleAlert} color="warning" />
        </>
    );
}
