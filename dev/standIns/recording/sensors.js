// A strap and a power meter that send the packets of the standard services.
import { onBeat } from "./metronome.js";
import { useOutdoors } from "./outdoors.js";

const CADENCE_RPM = 90;
const TICKS_PER_TURN = (1024 * 60) / CADENCE_RPM;

const twoBytes = (number) => [number & 0xff, (number >> 8) & 0xff];
const wave = (at, periodSec) => Math.sin((2 * Math.PI * at) / (periodSec * 1000));

function strapPackets() {
    let bpm = 120;
    return (at, resting) => {
        bpm += ((resting ? 100 : 150 + 8 * wave(at, 240)) - bpm) / 12;
        return [0x06, Math.round(bpm)];
    };
}

function meterPackets() {
    let turns = 0;
    return (at, resting) => {
        if (!resting) turns += CADENCE_RPM / 60;
        const watts = resting ? 0 : Math.round(215 + 25 * wave(at, 90) + 8 * wave(at, 7));
        return [0x0020, watts, Math.floor(turns), Math.round(Math.floor(turns) * TICKS_PER_TURN)].flatMap(twoBytes);
    };
}

const DEVICES = [
    { id: "demo-strap", name: "Demo strap", services: ["180D"], range: "strapInRange", packets: strapPackets },
    { id: "demo-meter", name: "Demo power meter", services: ["1818"], range: "meterInRange", packets: meterPackets },
];

function isReachable({ range }) {
    const outdoors = useOutdoors.getState();
    return outdoors.radio === "ready" && outdoors[range];
}

export default {
    radioState: async () => useOutdoors.getState().radio,

    scan: ({ onFound }) => onBeat(() => DEVICES.filter(isReachable).forEach(onFound)),

    connect(id, profile, { onPacket, onDrop }) {
        const device = DEVICES.find((candidate) => candidate.id === id);
        const nextPacket = device.packets();
        let connected = false;
        return onBeat((at) => {
            if (isReachable(device)) onPacket(nextPacket(at, useOutdoors.getState().standingStill));
            else if (connected) onDrop();
            connected = isReachable(device);
        });
    },
};
