import { create } from "zustand";

/** All but `radio` are keyed by the kind of sensor: `paired` holds { id, name }, and `latest` holds { at, values }. */
export const useSensorStore = create(() => ({ radio: null, paired: {}, latest: {} }));
