import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Zap from "lucide-react-native/icons/zap";

import { formatQuantity } from "../../../../shared/units/format.js";

export const SENSOR_LOOKS = { heartRate: { icon: HeartPulse, color: "pink" }, power: { icon: Zap, color: "amber" } };

export const CHANNEL_LOOKS = {
    hr: { label: "Heart rate", unit: "bpm", term: "heartRate", color: "pink" },
    powerW: { label: "Power", unit: "W", term: "power", color: "amber" },
    cadence: { label: "Cadence", unit: "rpm", term: "cadence" },
};

export function sensorStatus({ live, values }) {
    if (!live) return "Searching…";
    const readings = Object.entries(values).filter(([, value]) => value !== null);
    return (
        readings.map(([channel, value]) => formatQuantity(value, CHANNEL_LOOKS[channel].unit)).join(" · ") ||
        "No reading"
    );
}
