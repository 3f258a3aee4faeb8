import { readdirSync } from "node:fs";

const folder = new URL("../rules/matrix/", import.meta.url);
const names = process.env.MATRIX ? [`${process.env.MATRIX}.js`] : readdirSync(folder);
const files = await Promise.all(names.map((name) => import(new URL(name, folder))));

/** One sample document of every collection, with who may do what to it. */
export default files.flatMap((file) => file.default);
