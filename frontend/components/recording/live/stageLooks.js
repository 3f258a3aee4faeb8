// A stage is a triathlon's segment, { label, sport }, or a part of a fitness race, { name, kind, distanceM }.
import { formatQuantity } from "../../../../shared/units/format.js";

export const stageName = ({ label, name, distanceM }) =>
    label ?? (distanceM ? `${name} · ${formatQuantity(distanceM, "m")}` : name);

export const stageSport = ({ sport, kind }) => sport ?? (kind === "run" ? "running" : "strength");
