import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const TAG = "recording";

// Android refuses both calls while the app has no window, and then there is no screen to keep awake.
export default {
    set: (awake) => Promise.allSettled([awake ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)]),
};
