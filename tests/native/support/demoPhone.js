import standIns from "../../../dev/standIns/index.js";
import DatePicker from "../../../frontend/services/account/DatePicker.js";
import maps from "../../../frontend/services/maps/index.js";
import memoryDevice from "../../support/memoryDevice.js";

export { demoDatabase } from "./demoServer.js";

/** The stand-ins, except for the views, which are the phone's own. */
export function servicesFor(uid) {
    const currentUser = uid && { uid, email: "someone@tercet.example", providerData: [{ providerId: "password" }] };
    return Object.assign({}, ...standIns.map(({ services }) => services), maps, memoryDevice(), {
        DatePicker,
        network: { watch: () => () => null },
        firebase: { auth: { currentUser, authStateReady: () => new Promise(() => {}) } },
    });
}
