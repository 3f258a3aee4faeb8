import { changeOutdoors, useOutputs } from "./outdoors.js";

export const speech = { say: (text) => useOutputs.setState(({ said }) => ({ said: [...said, text] })) };

export const vibration = { buzz: () => useOutputs.setState(({ buzzes }) => ({ buzzes: buzzes + 1 })) };

const awakeTags = new Set();

export const keepAwake = {
    async set(awake, tag) {
        if (awake) awakeTags.add(tag);
        else awakeTags.delete(tag);
        useOutputs.setState({ awake: awakeTags.size > 0 });
    },
};

export const phoneSettings = {
    async open() {
        const allowed = globalThis.confirm("The phone's settings: let Tercet use location and Bluetooth?");
        if (allowed) changeOutdoors({ access: "background", radio: "ready" });
    },
};
