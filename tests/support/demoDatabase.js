// The demo data as `{ demo, documents }`, as it stood in the live project before any test had run.
import { readFileSync } from "node:fs";

export default JSON.parse(readFileSync(`${process.env.TERCET_RUN_FOLDER}/demo.json`, "utf8"));
