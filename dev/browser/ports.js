import { DEV_PORTS } from "../project.js";

// Browser tests run their own emulators, and name their ports before the page loads.
export default globalThis.TERCET_PORTS ?? DEV_PORTS;
