import { detailsKind } from "../../../../shared/recording/details.js";
import ClimbsEditor from "./ClimbsEditor.js";
import ExercisesEditor from "./ExercisesEditor.js";
import PoolEditor from "./PoolEditor.js";
import StationsEditor from "./StationsEditor.js";

const EDITORS = { exercises: ExercisesEditor, climbs: ClimbsEditor, stations: StationsEditor, pool: PoolEditor };

/** Edits the `details` of a sport that has them. The value may be half typed: save it through `detailsSchema`. */
export default function DetailsEditor({ sport, indoor, value, onChange, ...editorProps }) {
    const kind = detailsKind(sport, indoor);
    if (!kind) return null;
    const Editor = EDITORS[kind];
    return <Editor value={value?.[kind]} onChange={(next) => onChange({ [kind]: next })} {...editorProps} />;
}
