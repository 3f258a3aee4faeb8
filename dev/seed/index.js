// Fills empty emulators with the demo accounts, and saves their data to the folder given as the argument.
import readDocument from "../../functions/src/common/readDocument.js";
import { localDay } from "../../shared/time/days.js";
import createDevContext from "../functions/createDevContext.js";
import { DEMO_LOGINS } from "../logins.js";
import addAthlete from "./addAthlete.js";
import { saveEmulatorData, withoutTriggers } from "./emulatorHub.js";
import steps from "./steps.js";

const SEEDED = "demo/seeded";
const context = createDevContext();

/** Whatever is there without the mark is what an interrupted seed left. */
async function clear({ auth, db }) {
    const { users } = await auth.listUsers();
    await Promise.all(users.map(({ uid }) => auth.deleteUser(uid)));
    await Promise.all((await db.listCollections()).map((collection) => db.recursiveDelete(collection)));
}

async function seed() {
    await clear(context);
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const [athlete, coach, ...friends] = await Promise.all(
        DEMO_LOGINS.map((login) => addAthlete(context, { ...login, timeZone })),
    );
    const demo = { athlete, coach, friends, today: localDay(context.clock.now(), timeZone) };
    for (const step of steps) await step(context, demo);
    await context.db.doc(SEEDED).set({ seededAt: context.clock.now() });
}

if (!(await readDocument(context.db, SEEDED))) {
    console.log("Creating the demo data…");
    await withoutTriggers(seed);
    await saveEmulatorData(process.argv[2]);
}
