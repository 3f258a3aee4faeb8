export default {
    now: () => Date.now(),
    /** Nobody can set this one, but it stands still while the phone sleeps. */
    awakeMs: () => performance.now(),
    timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
