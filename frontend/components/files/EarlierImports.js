import FileCheck from "lucide-react-native/icons/file-check";
import Undo2 from "lucide-react-native/icons/undo-2";
import { recentImports } from "../../../shared/queries/files.js";
import useQuery from "../../hooks/data/useQuery.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useToday from "../../hooks/session/useToday.js";
import { formatInstant } from "../../utils/formatDates.js";
import Band from "../common/Band.js";
import IconButton from "../common/IconButton.js";
import ListRow from "../common/ListRow.js";
import Loaded from "../common/Loaded.js";
import describeAdded from "./describeAdded.js";
import useUndoImport from "./useUndoImport.js";

function ImportRow({ record }) {
    const when = formatInstant(record.startedAt, useAthlete().timeZone, useToday());
    const undo = useUndoImport(record);
    return (
        <ListRow icon={FileCheck} title={record.name} subtitle={`${when} · ${describeAdded(record.added)}`}>
            <IconButton icon={Undo2} label={`Undo the import of ${record.name}`} onPress={undo.run} />
        </ListRow>
    );
}

export default function EarlierImports() {
    const result = useQuery(recentImports({ uid: useAthlete().id }));
    if (result.data.length === 0 && result.status !== "error") return null;
    return (
        <Band title="Earlier imports" flush>
            <Loaded compact result={result}>
                {(records) => records.map((record) => <ImportRow key={record.id} record={record} />)}
            </Loaded>
        </Band>
    );
}
