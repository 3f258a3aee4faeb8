import { useMemo } from "react";
import { profilePath } from "../../../shared/account/paths.js";
import { isActive } from "../../../shared/coaching/links.js";
import { byAttention, rosterPaths, standingOf } from "../../../shared/coaching/roster.js";
import { recentHealthPath } from "../../../shared/health/summary.js";
import { MINUTE_MS } from "../../../shared/time/days.js";
import { useMinuteStore } from "../../state/minuteStore.js";
import useSources from "../data/useSources.js";
import useLinks from "./useLinks.js";

// In every time zone, midnight falls on a quarter of an hour.
const QUARTER_MS = 15 * MINUTE_MS;

/** How the coach's athletes stand, or the one with `onlyId`, each with their `profile`; the most pressing first. */
export default function useStandings(onlyId) {
    const links = useLinks("coach");
    const now = useMinuteStore((minute) => minute.now - (minute.now % QUARTER_MS));
    const active = useMemo(
        () => links.data.filter((link) => isActive(link) && (!onlyId || link.athleteId === onlyId)),
        [links.data, onlyId],
    );
    const sources = useSources(rosterPaths(active));

    const data = useMemo(() => {
        const documents = new Map(rosterPaths(active).map((path, index) => [path, sources[index].data]));
        const standings = active.map((link) => {
            const profile = documents.get(profilePath(link.athleteId));
            const health = documents.get(recentHealthPath(link.athleteId));
            return { ...standingOf(link, health, now), profile, name: profile?.displayName ?? "Athlete" };
        });
        return standings.sort(byAttention);
    }, [active, sources, now]);

    return { ...links, data };
}
