import { initializeApp } from "firebase-admin/app";
import createContext from "../../functions/src/createContext.js";
import { DEMO_SETTINGS, DEV_PORTS } from "../project.js";
import standInServers from "../servers/index.js";

/** The ports of the emulators that started this process. */
export const ports = process.env.TERCET_PORTS ? JSON.parse(process.env.TERCET_PORTS) : DEV_PORTS;

// Only the functions that `npm run dev` starts are ever given any.
const givenSettings = JSON.parse(process.env.TERCET_SETTINGS ?? "{}");

/** The functions' context on the emulators, with the real gateways pointed at the stand-in servers. */
export default function createDevContext({ projectId = DEMO_SETTINGS.projectId, name } = {}) {
    const settings = Object.assign({}, ...standInServers.map((server) => server.settings(ports)), givenSettings);
    return createContext(initializeApp({ projectId }, name), (key) => settings[key]);
}
