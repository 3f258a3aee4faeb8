// Fills empty emulators with the demo accounts, and saves their data to the folder given as the argument.
import readDocument from "../../functions/src/common/readDocument.js";
import createDevContext from "../functions/createDevContext.js";
import { saveEmulatorData, withoutTriggers } from "./emulatorHub.js";
import seedDemo from "./seedDemo.js";

const SEEDED = "demo/seeded";
const context = createDevContext();

/** Whatever is there without the mark is what an interrupted seed left. */
async function clear({ auth, db }) {
    const { users } = await auth.listUsers();
    await Promise.all(users.map(({ uid }) => auth.deleteUser(uid)));
    await Promise.all((await db.listCollections()).map((collection) => db.recursiveDelete(collection)));
}

if (!(await readDocument(context.db, SEEDED))) {
    console.log("Creating the demo data…");
    await withoutTriggers(async () => {
        await clear(context);
        await seedDemo(context);
        await context.db.doc(SEEDED).set({ seededAt: context.clock.now() });
    });
    await saveEmulatorData(process.argv[2]);
}
