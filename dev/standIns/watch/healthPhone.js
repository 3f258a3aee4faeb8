import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import clock from "../device/clock.js";
import showDialog, { BUTTON_STYLE } from "../showDialog.js";
import { GROUPS, factsOf, settledEntry } from "./healthFacts.js";

export const STORES = ["Apple Health", "Health Connect", "None"];

export const useHealthPhone = create(
    persist(() => ({ store: STORES[0], allowed: null, entries: [] }), {
        name: "stand-ins/health",
        storage: createJSONStorage(() => localStorage),
    }),
);
const { getState, setState } = useHealthPhone;
const factsByEntries = new WeakMap();

const bringToFront = () => void document.dispatchEvent(new Event("visibilitychange"));

/** A watch's app writes a "workout" or a "night", and the athlete then opens Tercet. */
export function writeToStore(type, options) {
    setState(({ entries }) => ({ entries: [...entries, settledEntry(type, options)] }));
    bringToFront();
}

const questionFor = (groups, { store, allowed }) => `
    <form method="dialog" style="display: grid; gap: 8px; font: 15px/1.4 system-ui, sans-serif">
        <strong style="font-size: 20px">${store}</strong>
        <span>Allow Tercet to read:</span>
        ${groups.map((group) => `<label><input type="checkbox" name="${group}" ${allowed?.[group] === false ? "" : "checked"}> ${group}</label>`).join("")}
        <button value="allow" style="${BUTTON_STYLE}; background: #1a1d24; color: white">Allow</button>
        <button style="${BUTTON_STYLE}; background: #e8eaee">Don’t allow</button>
    </form>`;

export default {
    hasHealthConnect: getState().store === "Health Connect",
    now: clock.now,
    wasAsked: () => getState().allowed !== null,
    isAllowed: (group) => Boolean(getState().allowed?.[group]),
    facts() {
        const { entries } = getState();
        if (!factsByEntries.has(entries)) factsByEntries.set(entries, factsOf(entries));
        return factsByEntries.get(entries);
    },
    async ask(groups = GROUPS) {
        const dialog = await showDialog("Health access", questionFor(groups, getState())).closed;
        const boxes = [...dialog.querySelectorAll("input")];
        const answers = boxes.map(({ name, checked }) => [name, checked && dialog.returnValue === "allow"]);
        setState(({ allowed }) => ({ allowed: { ...allowed, ...Object.fromEntries(answers) } }));
        bringToFront();
    },
};
