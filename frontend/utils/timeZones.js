import ZONE_NAMES from "@vvo/tzdb/time-zones-names.json";
import moment from "moment";

import { utcOffsetMin } from "../../shared/time/days.js";

const MOST_RESULTS = 60;

export const zoneLabel = (name) => name.replaceAll("_", " ").replaceAll("/", " / ");

const lettersOf = (words) =>
    words
        .normalize("NFD")
        .toLowerCase()
        .replace(/[^\p{L}\d]/gu, "");

function describe(name, now) {
    try {
        return [{ name, offset: `UTC${moment(now).utcOffset(utcOffsetMin(now, name)).format("Z")}` }];
    } catch {
        // The list can be newer than the phone, which cannot use a zone that it does not know.
        return [];
    }
}

/** The zones, as `{ name, offset }`, that match `query`; without one, just the `suggested`. */
export function findZones(query, suggested, now) {
    const wanted = lettersOf(query);
    const names = [...new Set(wanted ? [...suggested, "UTC", ...ZONE_NAMES] : suggested)];
    return names
        .filter((name) => lettersOf(name).includes(wanted))
        .slice(0, MOST_RESULTS)
        .flatMap((name) => describe(name, now));
}
