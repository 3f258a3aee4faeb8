// For a project that ran version 0.1.0. docs/deploying.md says when and how to run it.
import { initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { moveAllBodyFigures } from "../functions/src/activities/moveBodyFigures.js";

const [projectId] = process.argv.slice(2);
if (!projectId) {
    console.error("Name the project: node scripts/move-body-figures.js YOUR_PROJECT");
    process.exit(1);
}

const moved = await moveAllBodyFigures({ db: getFirestore(initializeApp({ projectId })) });
console.log(`Activities moved: ${moved}`);
