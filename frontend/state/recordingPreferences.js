import { create } from "zustand";

import { RACE_PRESET } from "../../shared/recording/details.js";
import { getServices } from "./services.js";

const DEFAULTS = {
    sport: null,
    indoor: null,
    keepAwake: false,
    speakSplits: false,
    speakSteps: true,
    restSec: 90,
    pool: null,
    stations: RACE_PRESET,
};

const keyOf = (uid) => `recording-preferences:${uid}`;

/** What the athlete chose for their last recording on this phone. */
export const useRecordingPreferences = create(() => DEFAULTS);

// Neither reading nor writing may stand in the way of a recording, so a failure leaves the defaults.
export async function loadRecordingPreferences(uid) {
    const [{ value = null }] = await Promise.allSettled([getServices().storage.getItem(keyOf(uid))]);
    useRecordingPreferences.setState({ ...DEFAULTS, ...JSON.parse(value) });
}

export function rememberRecordingPreferences(uid, choices) {
    const preferences = Object.fromEntries(Object.keys(DEFAULTS).map((name) => [name, choices[name]]));
    useRecordingPreferences.setState(preferences);
    return Promise.allSettled([getServices().storage.setItem(keyOf(uid), JSON.stringify(preferences))]);
}
