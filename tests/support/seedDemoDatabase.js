// Runs once for each set of test emulators, before the tests that read demoDatabase.js.
import { writeFileSync } from "node:fs";
import { withoutTriggers } from "../../dev/seed/emulatorHub.js";
import seedDemo from "../../dev/seed/seedDemo.js";
import { dumpDatabase, liveContext } from "./server.js";

const demo = await withoutTriggers(() => seedDemo(liveContext));
const documents = await dumpDatabase(liveContext.db);
writeFileSync(`${process.env.TERCET_RUN_FOLDER}/demo.json`, JSON.stringify({ demo, documents }));
