import CloudOff from "lucide-react-native/icons/cloud-off";
import Lock from "lucide-react-native/icons/lock";
import { isValidElement } from "react";

import EmptyState from "./EmptyState.js";
import ErrorState from "./ErrorState.js";
import Skeleton from "./Skeleton.js";

const DENIED = { icon: Lock, title: "Not available", message: "It is private, or it has been removed." };
const OFFLINE = { icon: CloudOff, title: "Not on this phone yet", message: "Connect to the internet to load it." };

/**
 * Draws the states of a useQuery or useDocument `result`, and `children(data)` once there is something to show.
 * `empty` and `denied` are EmptyState's props or an element; without `empty`, children get the empty list or null.
 */
export default function Loaded({ result, empty, denied = DENIED, skeleton, compact = false, children }) {
    const { data, status, retry } = result;
    const stateFrom = (state) => (isValidElement(state) ? state : <EmptyState compact={compact} {...state} />);

    if (status === "denied") return stateFrom(denied);
    if (Array.isArray(data) ? data.length > 0 : data) return children(data);
    if (status === "loading") return skeleton ?? <Skeleton rows={compact ? 1 : 3} />;
    if (status === "error") return <ErrorState compact={compact} onRetry={retry} />;
    if (status === "offline") return <ErrorState compact={compact} onRetry={retry} {...OFFLINE} />;
    return empty ? stateFrom(empty) : children(data);
}
