import { initializeApp } from "firebase-admin/app";
import createContext from "../../functions/src/createContext.js";
import { DEMO_SETTINGS, DEV_PORTS } from "../project.js";
import standInServers from "../servers/index.js";

/** The ports of the emulators that started this process. */
export const ports = process.env.TERCET_PORTS ? JSON.parse(process.env.TERCET_PORTS) : DEV_PORTS;

/** The functions' context on the emulators, with the real gateways pointed at the stand-in servers. */
export default function createDevContext({ projectId = DEMO_SETTINGS.projectId, name } = {}) {
    const settings = Object.assign({}, ...standInServers.map((server) => server.settings(ports)));
    return createContext(initializeApp({ projectId }, name), (key) => settings[key]);
}
