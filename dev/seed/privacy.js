import { zonesPath } from "../../shared/privacy/zones.js";
import { DEMO_HOME } from "./demoDrafts.js";

/** A friend has a zone too, so that the demo athlete's Feed shows a cut track. */
export default async function seedPrivacy({ db, clock }, { athlete, friends }) {
    const zones = [{ id: "demo-home", name: "Home", ...DEMO_HOME, radiusM: 300, editedAt: clock.now() }];
    await Promise.all([athlete, friends[0]].map(({ id }) => db.doc(zonesPath(id)).set({ zones, revision: "demo" })));
}
