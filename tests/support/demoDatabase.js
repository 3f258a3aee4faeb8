// The demo data as `{ demo, documents }`. It is seeded once for each set of emulators, and kept in a file.
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import seedDemo from "../../dev/seed/seedDemo.js";
import { dumpDatabase, isolatedContext } from "./server.js";

const file = `${process.env.TERCET_RUN_FOLDER}/demo.json`;

if (!existsSync(file)) {
    const context = isolatedContext();
    const demo = await seedDemo(context);
    writeFileSync(file, JSON.stringify({ demo, documents: await dumpDatabase(context.db) }));
}

export default JSON.parse(readFileSync(file, "utf8"));
