import { create } from "zustand";

export const NOT_RUNNING = Object.freeze({
    isRunning: false,
    isStopping: false,
    fileName: null,
    // null, "recording", "upload" or "connection"
    waitingFor: null,
    // Why the import stopped by itself.
    fault: null,
});

/** `job` is the import that is under way, stopped or just finished; logic/files/importJob.js has its fields. */
export const NO_IMPORT = Object.freeze({ job: null, ...NOT_RUNNING });

export const useImportStore = create(() => NO_IMPORT);
