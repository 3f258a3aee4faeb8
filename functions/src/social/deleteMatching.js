import buildQuery from "../common/buildQuery.js";

export default async function deleteMatching(db, spec) {
    const { docs } = await buildQuery(db, spec).get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
}
