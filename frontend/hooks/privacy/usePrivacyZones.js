import { zonesPath } from "../../../shared/privacy/zones.js";
import useDocument from "../data/useDocument.js";
import useAthlete from "../session/useAthlete.js";

const NO_ZONES = [];

/** The athlete's zones document as useDocument gives it, and its `zones`. */
export default function usePrivacyZones(isWanted = true) {
    const { id } = useAthlete();
    const result = useDocument(isWanted ? zonesPath(id) : null);
    return { ...result, zones: result.data?.zones ?? NO_ZONES };
}
