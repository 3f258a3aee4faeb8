import markDuplicates from "./markDuplicates.js";

export default { onActivity: markDuplicates };
