import { create } from "zustand";

export const NO_IMPORT = Object.freeze({
    // The import on this phone that is under way, stopped or just finished; logic/files/importJob.js has its fields.
    job: null,
    isRunning: false,
    isStopping: false,
    fileName: null,
    // null, "recording", "upload" or "connection"
    waitingFor: null,
    // Why the import stopped by itself.
    fault: null,
});

export const useImportStore = create(() => NO_IMPORT);
