import { changeOutdoors, useOutputs } from "./outdoors.js";

export const speech = { say: (text) => useOutputs.setState(({ said }) => ({ said: [...said, text] })) };

export const vibration = { buzz: () => useOutputs.setState(({ buzzes }) => ({ buzzes: buzzes + 1 })) };

export const keepAwake = { set: async (awake) => useOutputs.setState({ awake }) };

export const phoneSettings = {
    async open() {
        const allowed = globalThis.confirm("The phone's settings: let Tercet use location and Bluetooth?");
        if (allowed) changeOutdoors({ access: "background", radio: "ready" });
    },
};
