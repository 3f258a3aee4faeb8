import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

// The screen stays on while any tag holds it. Android refuses both calls while the app has no window, which is harmless.
export default {
    set: (awake, tag) => Promise.allSettled([awake ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag)]),
};
