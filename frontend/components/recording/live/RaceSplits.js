import { measureSpans } from "../../../../shared/recording/timeline.js";
import { formatDuration } from "../../../../shared/units/format.js";
import AppText from "../../common/AppText.js";
import DataTable from "../../common/DataTable.js";
import { stageName } from "./stageLooks.js";

const COLUMNS = [
    { key: "name", label: "Done", flex: 3 },
    { key: "split", label: "Split", term: "raceSplits" },
];

/** The finished parts of a fitness race, the latest first. */
export default function RaceSplits({ recording }) {
    const { stages, stageStarts } = recording;
    const rows = measureSpans(recording, stageStarts.slice(0, -1), stageStarts.at(-1)).map(({ movingSec }, id) => ({
        id,
        name: stageName(stages[id]),
        split: formatDuration(movingSec),
    }));
    if (rows.length > 0) return <DataTable label="Splits so far" columns={COLUMNS} rows={rows.reverse()} />;
    return (
        <AppText color="secondary" align="center">
            Press Next as you finish each run and station. Its split appears here.
        </AppText>
    );
}
