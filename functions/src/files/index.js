import { exportRecords, planExport } from "./exportCallables.js";
import markDuplicates from "./markDuplicates.js";
import removeImported from "./removeImported.js";

export default {
    callables: { planExport, exportRecords },
    triggers: {
        importWritten: {
            document: "users/{uid}/imports/{importId}",
            options: { timeoutSeconds: 540 },
            run: removeImported,
        },
    },
    onActivity: markDuplicates,
};
